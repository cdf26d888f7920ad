import type { ReactElement } from 'react';
import { PERMISSION_NAMES } from '../../src/services/permissions';
import { SCENARIOS } from '../scenarios';
import { AlertControls } from './AlertControls';
import { BoostControls } from './BoostControls';
import {
  Checkbox,
  ControlGroup,
  ParameterSelect,
  type PanelProps,
} from './controls';

export function ControlPanel({ preview }: PanelProps): ReactElement {
  const {
    permissions,
    appLifecycle,
    speechRecognizer,
    database,
    keyValueStore,
  } = preview.services;
  return (
    <>
      <h1>Preview controls</h1>
      <p>
        The microphone and the models are simulated. Escape is Android’s back
        button.
      </p>
      <ControlGroup title="Phone">
        <ParameterSelect
          label="Scenario"
          name="scenario"
          values={Object.keys(SCENARIOS)}
        />
        <ParameterSelect
          label="Platform"
          name="platform"
          values={['android', 'ios']}
        />
        <ParameterSelect
          label="Locale"
          name="locale"
          values={['en-US', 'de-DE']}
        />
        <ParameterSelect
          label="Text scale"
          name="textScale"
          values={['1.3', '2']}
        />
        <Checkbox
          label="In the background"
          onChange={isChecked => appLifecycle.setForeground(!isChecked)}
        />
        <Checkbox
          label="Storage full"
          initialValue={database.isFull}
          onChange={isChecked => {
            database.isFull = isChecked;
            keyValueStore.isFull = isChecked;
          }}
        />
      </ControlGroup>
      <ControlGroup title="Deny a permission">
        {PERMISSION_NAMES.map(name => (
          <Checkbox
            key={name}
            label={name}
            initialValue={permissions.statuses[name] === 'blocked'}
            onChange={isChecked => {
              permissions.statuses[name] = isChecked ? 'blocked' : 'granted';
              // The app reads permissions when it returns from the system settings.
              appLifecycle.setForeground(true);
            }}
          />
        ))}
      </ControlGroup>
      <ControlGroup title="Recognizer">
        <Checkbox
          label="Play the conversation"
          initialValue={preview.conversation.isEnabled}
          onChange={isChecked => {
            preview.conversation.isEnabled = isChecked;
          }}
        />
        <Checkbox
          label="Fail on restart"
          onChange={isChecked => {
            speechRecognizer.startError = isChecked ? 'failure' : null;
          }}
        />
        <button onClick={() => speechRecognizer.emitError()}>Fail now</button>
      </ControlGroup>
      <AlertControls preview={preview} />
      <BoostControls preview={preview} />
    </>
  );
}
