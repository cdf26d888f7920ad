import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getSensitivity,
  MIN_CONFIDENCES,
  SENSITIVITIES,
} from '../../../features/alerts/alert-settings';
import { ruleChanged } from '../../../features/alerts/alert-settings-slice';
import { selectRule } from '../../../features/alerts/alert-selectors';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import {
  getPulses,
  LONG_PULSE_MS,
  VIBRATION_PATTERNS,
} from '../../../services/vibration-patterns';
import { getSoundDefinition } from '../../../features/alerts/sound-catalog';
import type { Sound, SoundId } from '../../../features/alerts/sound';
import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/overlay/Sheet';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** Draws the pattern as dots and dashes, and says it in words. */
function VibrationDiagram({ type }: { type: SoundId }): ReactElement {
  const { t } = useTranslation();
  const pulseNames = getPulses(
    VIBRATION_PATTERNS[getSoundDefinition(type).vibration],
  ).map(({ durationMs }) =>
    durationMs === LONG_PULSE_MS ? 'longPulse' : 'shortPulse',
  );
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-3">
      <View className="flex-row gap-2">
        {pulseNames.map((name, index) => (
          <View
            key={index}
            className={clsx(
              'h-4 rounded-full bg-primary-text',
              name === 'longPulse' ? 'w-12' : 'w-4',
            )}
          />
        ))}
      </View>
      <AppText variant="secondary" color="textMuted" className="shrink">
        {pulseNames.map(name => t(`alerts.rule.${name}`)).join(', ')}
      </AppText>
    </View>
  );
}

interface SensitivitySheetProps {
  sound: Sound;
  onClose(): void;
}

export function SensitivitySheet({
  sound,
  onClose,
}: SensitivitySheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { type } = sound;
  const rule = useAppSelector(state => selectRule(state, type));
  const sensitivity = getSensitivity(rule);

  return (
    <Sheet title={getSoundLabel(sound)} onClose={onClose}>
      <Section title={t('alerts.sensitivity.label')}>
        <View className="gap-3 p-3">
          <SegmentedControl
            label={t('alerts.sensitivity.label')}
            options={SENSITIVITIES.map(value => ({
              value,
              label: t(`alerts.sensitivity.${value}`),
            }))}
            selectedValue={sensitivity}
            onChange={value =>
              dispatch(
                ruleChanged({
                  type,
                  changes: { minConfidence: MIN_CONFIDENCES[value] },
                }),
              )
            }
          />
          <AppText variant="secondary" color="textMuted" className="px-1">
            {t(`alerts.sensitivity.descriptions.${sensitivity}`)}
          </AppText>
        </View>
      </Section>
      <Section title={t('alerts.rule.vibration')}>
        <View className="p-4">
          {rule.vibrate ? (
            <VibrationDiagram type={type} />
          ) : (
            <AppText variant="secondary" color="textMuted">
              {t('alerts.rule.vibrationOff')}
            </AppText>
          )}
        </View>
      </Section>
    </Sheet>
  );
}
