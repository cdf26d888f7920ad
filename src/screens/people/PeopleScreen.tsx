import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useLayoutShift } from '../../components/input-guard/InputGuardProvider';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import {
  MAX_PERSON_COUNT,
  selectPeople,
  selectPeopleStatus,
} from '../../features/speakers/people/people-slice';
import { loadPeople } from '../../features/speakers/people/people-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { PersonRow } from './PersonRow';

function PeopleContent(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const people = useAppSelector(selectPeople);
  const status = useAppSelector(selectPeopleStatus);
  useLayoutShift(people.length);

  if (status === 'unreadable') {
    return (
      <StateMessage
        icon={Lock}
        accent="red"
        title={t('people.unreadable.title')}
        body={t('people.unreadable.body')}
      >
        <Button
          label={t('common.tryAgain')}
          onPress={() => dispatch(loadPeople())}
        />
      </StateMessage>
    );
  }
  if (people.length === 0) {
    return (
      <StateMessage
        icon={Users}
        title={t('people.empty.title')}
        body={t('people.empty.body')}
      >
        <Button
          label={t('people.empty.action')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Listen' }, { pop: true })
          }
        />
      </StateMessage>
    );
  }
  return (
    <ScrollContent>
      <Section
        title={t('people.listTitle', {
          personCount: people.length,
          maxCount: MAX_PERSON_COUNT,
        })}
      >
        {people.map(person => (
          <PersonRow key={person.id} person={person} />
        ))}
      </Section>
      <AppText variant="secondary" color="textMuted" className="px-1">
        {t('people.intro')}
      </AppText>
    </ScrollContent>
  );
}

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ScreenHeader title={t('people.title')} onBack={navigation.goBack} />
      <PeopleContent />
    </>
  );
}
