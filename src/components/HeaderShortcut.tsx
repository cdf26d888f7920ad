import type { ReactElement } from 'react';
import { useOutline } from '../theme/use-outline';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface HeaderShortcutProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
}

/** An icon over one word, narrow enough for the `shortcut` of a `ScreenHeader`. */
export function HeaderShortcut({
  icon,
  label,
  onPress,
}: HeaderShortcutProps): ReactElement {
  const outline = useOutline();
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      className="items-center justify-center rounded-card bg-card px-2"
      style={outline}
    >
      <Icon icon={icon} size={22} />
      <AppText variant="toolbar">{label}</AppText>
    </Touchable>
  );
}
