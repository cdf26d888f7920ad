import { useEffect, useState, type ReactElement } from 'react';
import { SOUND_TYPES } from '../../src/audio/sounds/sound-classifier';
import { checkDelivery } from '../../src/features/alerts/delivery-check';
import {
  UNRESTRICTED_SETTINGS,
  type DeliverySettings,
} from '../../src/services/alert-services';
import { startRepeatingTask } from '../../src/services/repeating-task';
import { Checkbox, ControlGroup, type PanelProps } from './controls';

const SETTING_NAMES = Object.keys(
  UNRESTRICTED_SETTINGS,
) as (keyof DeliverySettings)[];
const CONFIDENCES = [0.94, 0.75, 0.6];
const REFRESH_INTERVAL_MS = 500;

function SoundControls({ preview }: PanelProps): ReactElement {
  const [confidence, setConfidence] = useState(CONFIDENCES[0]);
  return (
    <ControlGroup title="Trigger a sound (alerts must be on)">
      <label>
        Confidence
        <select onChange={({ target }) => setConfidence(Number(target.value))}>
          {CONFIDENCES.map(value => (
            <option key={value}>{value}</option>
          ))}
        </select>
      </label>
      {SOUND_TYPES.map(type => (
        <button
          key={type}
          onClick={() =>
            preview.services.soundClassifier.emitDetection({ type, confidence })
          }
        >
          {type}
        </button>
      ))}
    </ControlGroup>
  );
}

function CaptureControls({ preview }: PanelProps): ReactElement {
  const { audioCapture, soundClassifier } = preview.services;
  return (
    <ControlGroup title="Capture">
      <Checkbox
        label="Interrupt with a call"
        onChange={isChecked =>
          isChecked
            ? audioCapture.interruptCapture()
            : audioCapture.endInterruption()
        }
      />
      <Checkbox
        label="Deliver zeros"
        onChange={isChecked =>
          audioCapture.setInput(isChecked ? 'zeros' : 'quietRoom')
        }
      />
      <Checkbox
        label="Fail the capture"
        initialValue={audioCapture.shouldFailToStart}
        onChange={isChecked => {
          audioCapture.shouldFailToStart = isChecked;
          if (isChecked) {
            audioCapture.failCapture();
          }
        }}
      />
      <Checkbox
        label="Fail the sound model"
        onChange={isChecked =>
          soundClassifier.emitModelStatus(isChecked ? 'failed' : 'ready')
        }
      />
    </ControlGroup>
  );
}

function NotificationControls({ preview }: PanelProps): ReactElement {
  const { notifier, systemSettings, haptics } = preview.services;
  const [summary, setSummary] = useState('');
  useEffect(
    () =>
      startRepeatingTask(preview.services.clock, REFRESH_INTERVAL_MS, () =>
        setSummary(
          `Notifications: ${notifier.history.length}. Vibrations: ${
            haptics.playedPatterns.length
          }. Repeating: ${haptics.motor.repeatingPattern !== null}.`,
        ),
      ),
    [preview, notifier, haptics],
  );

  return (
    <ControlGroup title="Notifications">
      <p>{summary}</p>
      <Checkbox
        label="Block the alarm channel"
        initialValue={notifier.blockedChannelIds.length > 0}
        onChange={isChecked => {
          notifier.blockedChannelIds = isChecked ? ['alarm'] : [];
          preview.store.dispatch(checkDelivery());
        }}
      />
      {SETTING_NAMES.map(name => (
        <Checkbox
          key={name}
          label={name}
          initialValue={systemSettings.delivery[name]}
          onChange={isChecked => {
            systemSettings.delivery[name] = isChecked;
            preview.store.dispatch(checkDelivery());
          }}
        />
      ))}
      <button onClick={() => notifier.pressStopAction()}>
        Stop from the notification
      </button>
      <button onClick={() => notifier.pressAcknowledgeActions()}>
        Acknowledge from the notification
      </button>
    </ControlGroup>
  );
}

export function AlertControls({ preview }: PanelProps): ReactElement {
  return (
    <>
      <SoundControls preview={preview} />
      <CaptureControls preview={preview} />
      <NotificationControls preview={preview} />
    </>
  );
}
