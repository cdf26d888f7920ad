import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { useAnnouncement } from './accessibility/use-announcement';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { useLayoutShift } from './input-guard/InputGuardProvider';
import { useViewport } from './use-viewport';

const TONE_COLORS = {
  info: 'primaryText',
  success: 'successText',
  warning: 'warningText',
  danger: 'dangerText',
} as const;

interface BannerProps {
  tone: keyof typeof TONE_COLORS;
  icon: IconComponent;
  title: string;
  body?: string;
  /** The store announces the event, also in the background, so the banner does not repeat it. */
  isAnnouncedByStore?: boolean;
}

/** A notice in the flow of a screen. `children` are compact buttons, which wrap when they do not fit. */
export function Banner({
  tone,
  icon,
  title,
  body,
  isAnnouncedByStore = false,
  children,
}: PropsWithChildren<BannerProps>): ReactElement {
  const { palette } = useTheme();
  const { isNarrow } = useViewport();
  useAnnouncement(isAnnouncedByStore ? null : title, body);
  useLayoutShift(title);
  const color = TONE_COLORS[tone];
  return (
    <View
      role="alert"
      className="min-h-14 flex-row flex-wrap items-center justify-end gap-2 rounded-card border-2 bg-card px-3 py-2"
      style={{ borderColor: palette[color] }}
    >
      <View className="grow basis-44 flex-row items-center gap-3">
        {!isNarrow && <Icon icon={icon} color={color} size={28} />}
        <View accessible className="flex-1">
          <AppText variant="compactLabel">{title}</AppText>
          {body !== undefined && (
            <AppText variant="status" weight="regular" color="textMuted">
              {body}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
