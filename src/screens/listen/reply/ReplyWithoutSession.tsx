import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ScrollContent } from '../../../components/ScrollContent';
import { useAppSelector } from '../../../store/hooks';
import { PhraseRows } from './PhrasePickers';
import type { ReplyFlow } from './use-reply';

/** Takes the position of the captions before Start and after Stop, when a reply is not saved. */
export function ReplyWithoutSession({
  reply,
}: {
  reply: ReplyFlow;
}): ReactElement {
  const { t } = useTranslation();
  const isStarting = useAppSelector(
    state => state.captions.status === 'starting',
  );
  return (
    <ScrollContent>
      {reply.mode === 'composing' && (
        <View className="pt-2">
          <PhraseRows onSelect={reply.showReply} />
        </View>
      )}
      <View className="grow items-center justify-center gap-1">
        <AppText role="heading" variant="heading" className="text-center">
          {t('reply.noSession.title')}
        </AppText>
        <AppText
          variant="status"
          weight="regular"
          color="textMuted"
          className="text-center"
        >
          {t('reply.noSession.body')}
        </AppText>
        <Button
          label={t(
            isStarting ? 'listen.status.starting' : 'reply.noSession.action',
          )}
          icon={Mic}
          variant="card"
          isCompact
          disabled={isStarting}
          className="mt-3 max-w-full"
          onPress={reply.startSession}
        />
      </View>
    </ScrollContent>
  );
}
