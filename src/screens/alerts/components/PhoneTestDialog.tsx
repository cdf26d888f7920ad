import CircleCheck from 'lucide-react-native/icons/circle-check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Dialog } from '../../../components/overlay/Dialog';
import { useInterval } from '../../../components/use-interval';
import { useViewport } from '../../../components/use-viewport';
import { selectRule } from '../../../features/alerts/alert-selectors';
import {
  answerPhoneTest,
  openPhoneTestRemedy,
  PHONE_TEST_DELAY_MS,
  PHONE_TEST_TYPE,
} from '../../../features/alerts/phone-test';
import {
  countdownStarted,
  phoneTestClosed,
} from '../../../features/alerts/phone-test-slice';
import { getSoundLabel } from '../../../features/alerts/sound-labels';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useServices } from '../../../store/services-context';
import { DeliveryProblemList } from './DeliveryProblemList';

const ANSWERS = ['passed', 'notFelt', 'notSeen'] as const;
const SECOND_MS = 1_000;

function Illustration({
  icons,
  text,
}: {
  icons: IconComponent[];
  text?: string;
}): ReactElement | null {
  const { isShort, isNarrow } = useViewport();
  return (isShort || isNarrow) && text === undefined ? null : (
    <View className="flex-row items-center justify-center gap-5 rounded-card bg-blue-tint py-5">
      {icons.map((icon, index) => (
        <Icon key={index} icon={icon} color="blue" size={44} />
      ))}
      {text !== undefined && (
        <AppText weight="bold" color="blue" sizePt={40}>
          {text}
        </AppText>
      )}
    </View>
  );
}

function Countdown(): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(PHONE_TEST_DELAY_MS / SECOND_MS);
  useInterval(() => setCount(Math.max(0, count - 1)), SECOND_MS);
  return (
    <Illustration
      icons={[LockKeyhole]}
      text={t('alerts.phoneTest.seconds', { count })}
    />
  );
}

function RemedyDialog({
  answer,
}: {
  answer: 'notFelt' | 'notSeen';
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { platform } = useServices().deviceInfo;
  const rule = useAppSelector(state => selectRule(state, PHONE_TEST_TYPE));
  const isRuleOn = answer === 'notFelt' ? rule.vibrate : rule.flash;
  const closeTest = () => dispatch(phoneTestClosed());
  return (
    <Dialog
      title={t(`alerts.phoneTest.${answer}.title`)}
      content={
        <>
          <AppText variant="compactLabel" weight="regular" color="textMuted">
            {t(
              `alerts.phoneTest.${answer}.${isRuleOn ? platform : 'ruleOff'}`,
              { sound: getSoundLabel({ type: PHONE_TEST_TYPE }) },
            )}
          </AppText>
          <DeliveryProblemList />
        </>
      }
      onClose={closeTest}
    >
      {isRuleOn && (
        <Button
          label={t('common.openSettings')}
          isCompact
          onPress={() => dispatch(openPhoneTestRemedy(answer))}
        />
      )}
      <Button
        label={t('alerts.phoneTest.again')}
        variant="secondary"
        isCompact
        onPress={() => dispatch(countdownStarted())}
      />
      <Button
        label={t('common.close')}
        variant="secondary"
        isCompact
        onPress={closeTest}
      />
    </Dialog>
  );
}

/** The steps of "Test my phone". While the test alarm sounds, the alarm screen shows instead. */
export function PhoneTestDialog(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const step = useAppSelector(state => state.alerts.phoneTest.step);
  if (step === 'closed' || step === 'sounding') {
    return null;
  }
  if (step === 'notFelt' || step === 'notSeen') {
    return <RemedyDialog answer={step} />;
  }

  const closeTest = () => dispatch(phoneTestClosed());
  const dialogProps = {
    title: t(`alerts.phoneTest.${step}.title`),
    body: t(`alerts.phoneTest.${step}.body`),
    onClose: closeTest,
  };
  const cancelButton = (
    <Button
      label={t('common.cancel')}
      variant="secondary"
      onPress={closeTest}
    />
  );

  switch (step) {
    case 'intro':
    case 'notLocked':
      return (
        <Dialog
          {...dialogProps}
          content={<Illustration icons={[LockKeyhole, Vibrate, Zap]} />}
        >
          <Button
            label={t(
              step === 'intro'
                ? 'alerts.phoneTest.start'
                : 'alerts.phoneTest.again',
            )}
            onPress={() => dispatch(countdownStarted())}
          />
          {cancelButton}
        </Dialog>
      );
    case 'waiting':
      return (
        <Dialog {...dialogProps} content={<Countdown />}>
          {cancelButton}
        </Dialog>
      );
    case 'question':
      return (
        <Dialog
          {...dialogProps}
          content={<Illustration icons={[Vibrate, Zap]} />}
        >
          {ANSWERS.map(answer => (
            <Button
              key={answer}
              label={t(`alerts.phoneTest.answers.${answer}`)}
              variant={answer === 'passed' ? 'primary' : 'secondary'}
              isCompact
              onPress={() => dispatch(answerPhoneTest(answer))}
            />
          ))}
        </Dialog>
      );
    case 'passed':
      return (
        <Dialog
          {...dialogProps}
          content={<Illustration icons={[CircleCheck]} />}
        >
          <Button label={t('alerts.phoneTest.done')} onPress={closeTest} />
        </Dialog>
      );
  }
}
