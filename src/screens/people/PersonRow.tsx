import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { TextPromptDialog } from '../../components/overlay/TextPromptDialog';
import { ToolbarButton } from '../../components/ToolbarButton';
import {
  MAX_PERSON_NAME_LENGTH,
  type Person,
} from '../../features/speakers/people/people-slice';
import {
  forgetPerson,
  renamePerson,
  type RenameResult,
} from '../../features/speakers/people/people-thunks';
import { formatDate } from '../../i18n/format';
import { useAppDispatch } from '../../store/hooks';

type Failure = {
  reason: Exclude<RenameResult, 'renamed'> | 'forgetFailed';
  typedName: string;
};

export function PersonRow({ person }: { person: Person }): ReactElement {
  const { id: personId, name, createdAt } = person;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [dialog, setDialog] = useState<'rename' | 'forget' | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function submitName(typedName: string): Promise<void> {
    const result = await dispatch(renamePerson({ personId, name: typedName }));
    setFailure(result === 'renamed' ? null : { reason: result, typedName });
  }

  async function confirmForget(): Promise<void> {
    if (!(await dispatch(forgetPerson(personId)))) {
      setFailure({ reason: 'forgetFailed', typedName: name });
    }
  }

  return (
    <View className="py-1.5 pl-4 pr-1.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="max-w-full grow">
          <AppText variant="label">{name}</AppText>
          <AppText variant="secondary" color="textMuted">
            {t('people.since', {
              date: formatDate(Date.parse(createdAt), 'shortDate'),
            })}
          </AppText>
        </View>
        <View className="flex-row flex-wrap gap-1">
          <ToolbarButton
            label={t('people.renameLabel', { name })}
            text={t('people.rename')}
            icon={Pencil}
            color="primaryText"
            className="px-2"
            onPress={() => setDialog('rename')}
          />
          <ToolbarButton
            label={t('people.forgetLabel', { name })}
            text={t('people.forget')}
            icon={UserX}
            color="dangerText"
            className="px-2"
            onPress={() => setDialog('forget')}
          />
        </View>
      </View>
      {failure !== null && (
        <ErrorText
          message={t(`people.error.${failure.reason}`, {
            name: failure.typedName,
            maxLength: MAX_PERSON_NAME_LENGTH,
          })}
          className="py-1"
        />
      )}
      {dialog === 'rename' && (
        <TextPromptDialog
          title={t('people.renameLabel', { name })}
          fieldLabel={t('transcript.nameField')}
          initialValue={failure?.typedName ?? name}
          maxLength={MAX_PERSON_NAME_LENGTH}
          onSubmit={submitName}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'forget' && (
        <ConfirmDialog
          title={t('people.forgetTitle', { name })}
          body={t('people.forgetBody')}
          confirmLabel={t('people.forget')}
          isDestructive
          onConfirm={confirmForget}
          onClose={() => setDialog(null)}
        />
      )}
    </View>
  );
}
