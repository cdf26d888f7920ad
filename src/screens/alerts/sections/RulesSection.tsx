import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SoundType } from '../../../audio/sounds/sound-classifier';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useServices } from '../../../store/services-context';
import { RuleRow } from '../components/RuleRow';
import { RuleSheet } from '../components/RuleSheet';

const GROUPS = [
  {
    name: 'emergency',
    types: ['fire_alarm', 'smoke_detector', 'carbon_monoxide', 'siren'],
  },
  {
    name: 'home',
    types: [
      'doorbell',
      'knock',
      'baby_cry',
      'phone_ring',
      'timer',
      'smoke_alarm_battery',
    ],
  },
  { name: 'other', types: ['dog_bark', 'water_running', 'car_horn'] },
] as const;

export function RulesSection(): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo, doNotDisturb } = useServices();
  const [openType, setOpenType] = useState<SoundType | null>(null);
  return (
    <>
      {GROUPS.map(({ name, types }) => (
        <Section key={name} title={t(`alerts.groups.${name}`)}>
          {types.map(type => (
            <RuleRow
              key={type}
              type={type}
              onOpenOptions={() => setOpenType(type)}
            />
          ))}
          {/* iOS does not report Focus, so its remedy is always offered. */}
          {name === 'emergency' && deviceInfo.platform === 'ios' && (
            <Row
              label={t('alerts.delivery.focus.label')}
              description={t('alerts.delivery.focus.description')}
              icon={Moon}
              onPress={() => doNotDisturb.openSettings()}
            />
          )}
        </Section>
      ))}
      {openType !== null && (
        <RuleSheet type={openType} onClose={() => setOpenType(null)} />
      )}
    </>
  );
}
