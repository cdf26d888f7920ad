import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { StateMessage } from '../../../components/StateMessage';
import { startCaptions } from '../../../features/captions/caption-thunks';
import { useAppDispatch } from '../../../store/hooks';
import type { ListenNotice } from './use-listen-notice';

interface NoticeMessageProps {
  notice: ListenNotice;
  onTypePress(): void;
}

/** Fills the screen when there are no captions to keep in view. A reply works without captions. */
export function NoticeMessage({
  notice,
  onTypePress,
}: NoticeMessageProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { icon, title, body, remedy, canRetry } = notice;
  return (
    <StateMessage icon={icon} accent="red" title={title} body={body}>
      {remedy && <Button {...remedy} />}
      {canRetry && (
        <Button
          label={t('common.tryAgain')}
          variant={remedy ? 'card' : 'primary'}
          onPress={() => dispatch(startCaptions())}
        />
      )}
      <Button
        label={t('listen.ready.type')}
        icon={Keyboard}
        variant="plain"
        isCompact
        onPress={onTypePress}
      />
    </StateMessage>
  );
}

export function NoticeBanner({
  notice,
}: {
  notice: ListenNotice;
}): ReactElement {
  const { tone, icon, title, body, remedy } = notice;
  return (
    <Banner tone={tone} icon={icon} title={title} body={body}>
      {remedy && <Button {...remedy} isCompact />}
    </Banner>
  );
}
