import { STORED_ALERT_SETTINGS } from './alert-settings';
import { DEFAULT_SOUND_RULES } from './sound-rules';

it('resets an invalid field of a rule alone', () => {
  const { rules } = STORED_ALERT_SETTINGS.schema.parse({
    rules: { doorbell: { flash: true, minConfidence: 7 }, knock: 'on' },
  });

  expect(rules).toEqual({
    ...DEFAULT_SOUND_RULES,
    doorbell: { ...DEFAULT_SOUND_RULES.doorbell, flash: true },
  });
});
