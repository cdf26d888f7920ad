import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/Section';
import { selectSounds } from '../../../features/alerts/alert-selectors';
import {
  getSoundDefinition,
  type SoundGroup,
} from '../../../features/alerts/sound-catalog';
import { useAppSelector } from '../../../store/hooks';
import { MySoundsSection } from '../../custom-sounds/MySoundsSection';
import { SoundRow } from '../components/SoundRow';

function GroupSection({
  group,
}: {
  group: Exclude<SoundGroup, 'custom'>;
}): ReactElement {
  const { t } = useTranslation();
  const sounds = useAppSelector(selectSounds);
  return (
    <Section title={t(`alerts.groups.${group}`)}>
      {sounds
        .filter(({ type }) => getSoundDefinition(type).group === group)
        .map(sound => (
          <SoundRow key={sound.type} sound={sound} />
        ))}
    </Section>
  );
}

export function RulesSection(): ReactElement {
  return (
    <>
      <GroupSection group="emergency" />
      <MySoundsSection />
      <GroupSection group="home" />
      <GroupSection group="other" />
    </>
  );
}
