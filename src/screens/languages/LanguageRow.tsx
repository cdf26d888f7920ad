import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecognitionLanguage } from '../../audio/speech/platform-recognizer';
import { useAnnouncement } from '../../components/accessibility/use-announcement';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { ROW_CLASS_NAME, RowContent } from '../../components/RowContent';
import { Touchable } from '../../components/Touchable';
import {
  chooseLanguage,
  downloadLanguage,
} from '../../features/captions/languages/language-thunks';
import {
  downloadRequested,
  selectRecognitionLanguage,
} from '../../features/captions/languages/languages-slice';
import { useServices } from '../../store/services-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { InstallStepsDialog } from './InstallStepsDialog';

interface LanguageProps {
  language: RecognitionLanguage;
}

interface LanguageRowProps extends LanguageProps {
  onChosen(): void;
}

function InstalledRow({ language, onChosen }: LanguageRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { tag, displayName, nativeName } = language;
  const isSelected = useAppSelector(selectRecognitionLanguage).tag === tag;
  return (
    <Touchable
      role="radio"
      label={displayName}
      aria-checked={isSelected}
      className={ROW_CLASS_NAME}
      onPress={() => {
        dispatch(chooseLanguage(tag));
        onChosen();
      }}
    >
      <RowContent
        label={displayName}
        labelColor={isSelected ? 'primaryText' : 'text'}
        description={nativeName === displayName ? undefined : nativeName}
      />
      {isSelected && <Icon icon={Check} color="primaryText" />}
    </Touchable>
  );
}

function DownloadRow({ language }: LanguageProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(
    state => state.languages.failedDownloadTag === language.tag,
  );
  const isDownloading = language.status === 'downloading';
  const promptKey = hasFailed ? 'downloadFailed' : 'download';
  useAnnouncement(hasFailed ? t('languages.downloadFailed') : null);
  return (
    <Row
      label={language.displayName}
      description={t(`languages.${isDownloading ? 'downloading' : promptKey}`)}
      trailingIcon={isDownloading ? Hourglass : Download}
      onPress={() => dispatch(downloadLanguage(language.tag))}
    />
  );
}

/** iOS has no call that downloads a language; the user adds it in Settings. */
function InstallStepsRow({ language }: LanguageProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [areStepsShown, setAreStepsShown] = useState(false);
  return (
    <>
      <Row
        label={language.displayName}
        description={t('languages.showSteps')}
        trailingIcon={Info}
        onPress={() => {
          dispatch(downloadRequested(language.tag));
          setAreStepsShown(true);
        }}
      />
      {areStepsShown && (
        <InstallStepsDialog
          languageName={language.displayName}
          onClose={() => setAreStepsShown(false)}
        />
      )}
    </>
  );
}

export function LanguageRow(props: LanguageRowProps): ReactElement {
  const { deviceInfo } = useServices();
  if (props.language.status === 'installed') {
    return <InstalledRow {...props} />;
  }
  return deviceInfo.platform === 'android' ? (
    <DownloadRow language={props.language} />
  ) : (
    <InstallStepsRow language={props.language} />
  );
}
