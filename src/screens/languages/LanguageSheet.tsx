import Search from 'lucide-react-native/icons/search';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../components/accessibility/use-announcement';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { Section } from '../../components/Section';
import { LoadingState } from '../../components/StateMessage';
import { TextField } from '../../components/TextField';
import { groupLanguages } from '../../features/captions/languages/language-groups';
import { refreshLanguages } from '../../features/captions/languages/language-thunks';
import { selectRecognitionLanguage } from '../../features/captions/languages/languages-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { LanguageRow } from './LanguageRow';

interface LanguageSheetProps {
  onClose(): void;
}

function LanguageList({ onClose }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const languages = useAppSelector(state => state.languages.languages);
  const recentTags = useAppSelector(state => state.preferences.recentLanguages);
  const currentTag = useAppSelector(selectRecognitionLanguage).tag;
  const groups = groupLanguages(languages, [currentTag, ...recentTags], query);
  useAnnouncement(groups.length === 0 ? t('languages.noMatch') : null);

  return (
    <>
      <TextField
        label={t('languages.search')}
        role="searchbox"
        isLabelHidden
        icon={Search}
        placeholder={t('languages.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      {groups.length === 0 && (
        <AppText color="textMuted" className="p-2">
          {t('languages.noMatch')}
        </AppText>
      )}
      {groups.map(group => (
        <Section key={group.name} title={t(`languages.${group.name}`)}>
          {group.languages.map(language => (
            <LanguageRow
              key={language.tag}
              language={language}
              onChosen={onClose}
            />
          ))}
        </Section>
      ))}
    </>
  );
}

function EmptyLanguageList(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(state => state.languages.loadStatus);
  if (loadStatus === 'loading') {
    return <LoadingState />;
  }
  return (
    <>
      <AppText color="textMuted" className="px-2">
        {t(
          loadStatus === 'failed'
            ? 'languages.loadFailed'
            : 'languages.notice.noRecognizer',
        )}
      </AppText>
      <Button
        label={t('common.tryAgain')}
        onPress={() => dispatch(refreshLanguages())}
      />
    </>
  );
}

export function LanguageSheet({ onClose }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasLanguages = useAppSelector(
    state => state.languages.languages.length > 0,
  );

  useEffect(() => {
    dispatch(refreshLanguages());
  }, [dispatch]);

  return (
    <Sheet title={t('languages.title')} onClose={onClose}>
      {hasLanguages ? (
        <LanguageList onClose={onClose} />
      ) : (
        <EmptyLanguageList />
      )}
    </Sheet>
  );
}
