import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import {
  selectPeople,
  selectPeopleStatus,
} from '../../features/speakers/people/people-slice';
import { useAppSelector } from '../../store/hooks';

export function PeopleSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(state => selectPeople(state).length);
  const isUnreadable = useAppSelector(selectPeopleStatus) === 'unreadable';
  const summary = count === 0 ? t('people.none') : t('people.count', { count });
  return (
    <Row
      icon={Users}
      label={t('people.title')}
      description={isUnreadable ? t('people.unreadable.title') : summary}
      onPress={() => navigation.navigate('People')}
    />
  );
}
