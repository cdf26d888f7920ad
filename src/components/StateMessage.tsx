import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { getTintToken, type Accent } from '../theme/palettes';
import { useTheme } from '../theme/theme-context';
import { useOutline } from '../theme/use-outline';
import { useAnnouncement } from './accessibility/use-announcement';
import { AppText } from './AppText';
import { FittedText } from './FittedText';
import { Icon, type IconComponent } from './Icon';
import { ScrollContent } from './ScrollContent';
import { useViewport } from './use-viewport';

interface StateMessageProps {
  icon: IconComponent;
  accent?: Accent;
  title: string;
  body?: string;
}

/** A full-screen empty, error or denied state. `children` are its buttons. */
export function StateMessage({
  icon,
  accent = 'blue',
  title,
  body,
  children,
}: PropsWithChildren<StateMessageProps>): ReactElement {
  const { palette } = useTheme();
  const outline = useOutline();
  const { isShort, isNarrow } = useViewport();
  useAnnouncement(title, body);
  return (
    <ScrollContent>
      <View className="w-full max-w-md grow justify-center gap-3 self-center py-4">
        {!isShort && !isNarrow && (
          <View
            className="mb-3 h-28 w-28 items-center justify-center self-center rounded-full"
            style={[
              outline,
              { backgroundColor: palette[getTintToken(accent)] },
            ]}
          >
            <Icon icon={icon} color={accent} size={52} />
          </View>
        )}
        <FittedText role="heading" variant="headline" className="text-center">
          {title}
        </FittedText>
        {body !== undefined && (
          <AppText color="textMuted" className="text-center">
            {body}
          </AppText>
        )}
        <View className="mt-3 gap-3">{children}</View>
      </View>
    </ScrollContent>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator
        accessible
        aria-label={t('common.loading')}
        size="large"
        color={palette.primaryText}
      />
    </View>
  );
}
