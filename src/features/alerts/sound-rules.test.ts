import { SOUND_TYPES } from '../../audio/sounds/sound-classifier';
import {
  DEFAULT_SOUND_RULES,
  isAlarmType,
  isEmergencyType,
} from './sound-rules';

it('classifies fire, smoke and carbon monoxide as alarms', () => {
  expect(SOUND_TYPES.filter(isAlarmType)).toEqual([
    'fire_alarm',
    'smoke_detector',
    'carbon_monoxide',
  ]);
});

it('classifies the alarms and the siren as emergencies', () => {
  expect(SOUND_TYPES.filter(isEmergencyType)).toEqual([
    'fire_alarm',
    'smoke_detector',
    'carbon_monoxide',
    'siren',
  ]);
});

it('disables only running water and car horns by default', () => {
  expect(
    SOUND_TYPES.filter(type => !DEFAULT_SOUND_RULES[type].enabled),
  ).toEqual(['water_running', 'car_horn']);
});

it('flashes only for emergency types by default', () => {
  expect(SOUND_TYPES.filter(type => DEFAULT_SOUND_RULES[type].flash)).toEqual(
    SOUND_TYPES.filter(isEmergencyType),
  );
});

it.each(SOUND_TYPES)('vibrates from confidence 0.7 for %s by default', type => {
  expect(DEFAULT_SOUND_RULES[type]).toMatchObject({
    vibrate: true,
    minConfidence: 0.7,
  });
});
