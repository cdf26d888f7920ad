import type { ReactElement } from 'react';
import { FAKE_ROUTES } from '../fakes/fake-boost-output';
import { Checkbox, ControlGroup, type PanelProps } from './controls';

export function BoostControls({ preview }: PanelProps): ReactElement {
  const { boostOutput } = preview.services;
  const { speaker, ...devices } = FAKE_ROUTES;
  return (
    <ControlGroup title="Headphones">
      {Object.values(devices).map(route => (
        <button key={route.kind} onClick={() => boostOutput.changeRoute(route)}>
          Connect {route.kind}
        </button>
      ))}
      <button onClick={() => boostOutput.changeRoute(speaker)}>
        Disconnect
      </button>
      <button onClick={() => boostOutput.closeGateNatively('interrupted')}>
        Interrupt boost
      </button>
      <Checkbox
        label="Boost fails to start"
        initialValue={boostOutput.shouldFailToOpen}
        onChange={isChecked => {
          boostOutput.shouldFailToOpen = isChecked;
        }}
      />
    </ControlGroup>
  );
}
