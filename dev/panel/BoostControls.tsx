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
      <button onClick={() => boostOutput.simulateHowl()}>Howl</button>
      <Checkbox
        label="Phone volume is zero"
        initialValue={boostOutput.volume === 0}
        onChange={isChecked => {
          boostOutput.volume = isChecked ? 0 : 0.6;
        }}
      />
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
