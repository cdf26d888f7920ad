import BatteryLow from 'lucide-react-native/icons/battery-low';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconComponent } from '../../../components/Icon';
import { useLayoutShift } from '../../../components/input-guard/InputGuardProvider';
import { Row } from '../../../components/Row';
import {
  ROW_CLASS_NAME,
  RowContent,
  type RowContentProps,
} from '../../../components/RowContent';
import { Section } from '../../../components/Section';
import {
  openDeliverySettings,
  selectDeliveryProblems,
} from '../../../features/alerts/delivery-check';
import {
  DELIVERY_PROBLEMS,
  type DeliveryProblem,
} from '../../../features/alerts/delivery-problems';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const ICONS: Partial<Record<DeliveryProblem['kind'], IconComponent>> = {
  alarmsMuted: Moon,
  policyAccessOff: Moon,
  bypassOff: Moon,
  timeSensitiveOff: Moon,
  doNotDisturbOn: Moon,
  backgroundRestricted: BatteryLow,
  lowBattery: BatteryLow,
  batterySaver: BatteryLow,
  noVibrator: VibrateOff,
  soundOff: VibrateOff,
  ringerSilent: VibrateOff,
};

function ProblemRow({ problem }: { problem: DeliveryProblem }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { kind, channelId } = problem;
  const { affectsAlarms, remedy } = DELIVERY_PROBLEMS[kind];
  const content: RowContentProps = {
    label: t(`alerts.delivery.${kind}.title`),
    description: t(`alerts.delivery.${kind}.body`, {
      channel: channelId ? t(`alerts.channels.${channelId}`) : '',
    }),
    icon: ICONS[kind] ?? BellOff,
    accent: affectsAlarms ? 'red' : 'orange',
    labelColor: affectsAlarms ? 'dangerText' : 'text',
  };
  return remedy === null ? (
    <View accessible className={ROW_CLASS_NAME}>
      <RowContent {...content} />
    </View>
  ) : (
    <Row {...content} onPress={() => dispatch(openDeliverySettings(problem))} />
  );
}

/** The phone's conditions that can block an alert. A row opens the setting that helps. */
export function DeliveryProblemList(): ReactElement | null {
  const { t } = useTranslation();
  const problems = useAppSelector(selectDeliveryProblems);
  useLayoutShift(problems.length);
  return problems.length === 0 ? null : (
    <Section title={t('alerts.delivery.title')}>
      {problems.map(problem => (
        <ProblemRow
          key={`${problem.kind} ${problem.channelId}`}
          problem={problem}
        />
      ))}
    </Section>
  );
}
