import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LoadingState, StateMessage } from '../../components/StateMessage';
import type { RootRoutes } from '../routes';
import { TranscriptView } from './components/TranscriptView';
import { useSavedTranscript } from './hooks/use-saved-transcript';

export function SessionDetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootRoutes, 'SessionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId, segmentId, query = '' } = route.params;
  const { transcript, status, retryLoad } = useSavedTranscript(sessionId);
  const goBack = () => navigation.goBack();

  if (transcript !== undefined) {
    return (
      <TranscriptView
        transcript={transcript}
        initialQuery={query}
        initialSegmentId={segmentId}
        onBack={goBack}
      />
    );
  }
  return (
    <View className="flex-1">
      <ScreenHeader title={t('history.detail.title')} onBack={goBack} />
      {status === 'loading' && <LoadingState />}
      {status === 'missing' && (
        <StateMessage icon={FileX} title={t('history.detail.missing')}>
          <Button label={t('history.detail.backToHistory')} onPress={goBack} />
        </StateMessage>
      )}
      {status === 'failed' && (
        <StateMessage
          icon={TriangleAlert}
          accent="orange"
          title={t('history.detail.loadFailed')}
          body={t('history.loadFailed.body')}
        >
          <Button label={t('common.tryAgain')} onPress={retryLoad} />
        </StateMessage>
      )}
    </View>
  );
}
