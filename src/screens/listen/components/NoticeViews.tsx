import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { startCaptions } from '../../../features/captions/caption-thunks';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ScrollRegion } from '../../../components/ScrollRegion';
import { StateMessage } from '../../../components/StateMessage';
import { useAppDispatch } from '../../../store/hooks';
import type { ListenNotice } from '../hooks/use-listen-notice';

interface NoticeProps {
  notice: ListenNotice;
}

/** Fills the screen when there are no captions to keep in view. */
export function NoticeMessage({ notice }: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { icon, title, body, remedy } = notice;
  return (
    <StateMessage icon={icon} iconColor="dangerText" title={title} body={body}>
      {remedy ? (
        <Button {...remedy} />
      ) : (
        <Button
          label={t('common.tryAgain')}
          onPress={() => dispatch(startCaptions())}
        />
      )}
    </StateMessage>
  );
}

export function NoticeBanner({ notice }: NoticeProps): ReactElement {
  const { remedy, ...content } = notice;
  return (
    <ScrollRegion
      className="max-h-[60%] shrink-0 grow-0"
      contentContainerClassName="px-4 pb-2"
    >
      <Banner {...content}>{remedy && <Button {...remedy} isCompact />}</Banner>
    </ScrollRegion>
  );
}
