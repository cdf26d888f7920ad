import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import Bell from 'lucide-react-native/icons/bell';
import Captions from 'lucide-react-native/icons/captions';
import Headphones from 'lucide-react-native/icons/headphones';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconComponent } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useBarLabelSizePt } from '../components/use-bar-label-size';
import { useIsKeyboardVisible } from '../components/use-is-keyboard-visible';
import { useViewport } from '../components/use-viewport';
import type { TabRoutes } from '../screens/routes';

const TAB_ICONS: Record<keyof TabRoutes, IconComponent> = {
  Listen: Captions,
  Boost: Headphones,
  Alerts: Bell,
  History,
  Settings,
};

/** A bar at the bottom, or a rail at the left on a phone in landscape. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const labelSizePt = useBarLabelSizePt();
  const { isShort } = useViewport();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { tabBarStyle } = descriptors[state.routes[state.index].key].options;
  const isHiddenByScreen =
    StyleSheet.flatten(tabBarStyle as ViewStyle)?.display === 'none';
  if (isKeyboardVisible || isHiddenByScreen) {
    return null;
  }

  const tabList = (
    <View
      role="tablist"
      className={clsx(
        'border-border bg-card',
        isShort ? 'w-20 grow border-r' : 'flex-row border-t',
      )}
      style={!isShort && { paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            className={clsx(
              'flex-1 items-center justify-center',
              !isShort && 'gap-0.5 py-1.5',
            )}
            onPress={() => navigation.navigate(name)}
          >
            <View
              className={clsx(
                'h-8 w-14 items-center justify-center rounded-full',
                isSelected ? 'bg-primary' : 'bg-card',
              )}
            >
              <Icon
                icon={TAB_ICONS[name]}
                color={isSelected ? 'onPrimary' : 'textMuted'}
              />
            </View>
            <AppText
              weight="semibold"
              sizePt={labelSizePt}
              color={isSelected ? 'primaryText' : 'textMuted'}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
  // Under a banner, the rail is shorter than its five tabs.
  return isShort ? (
    <ScrollView className="shrink-0 grow-0" contentContainerClassName="grow">
      {tabList}
    </ScrollView>
  ) : (
    tabList
  );
}
