import { clsx } from 'clsx';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { useViewport } from '../../../components/use-viewport';
import type { ColorToken } from '../../../theme/palettes';
import { useOutline } from '../../../theme/use-outline';

/** The largest size at which four labels fit on one line of a 320 pt screen. */
const CRAMPED_LABEL_SIZE_PT = 15;

interface ActionButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  color?: ColorToken;
  isSelected?: boolean;
}

function ActionButton({
  icon,
  color = 'text',
  isSelected = false,
  ...touchableProps
}: ActionButtonProps): ReactElement {
  const outline = useOutline();
  const { isNarrow } = useViewport();
  const contentColor = isSelected ? 'onPrimary' : color;
  return (
    <Touchable
      className={clsx(
        'grow items-center justify-center gap-0.5 rounded-card py-1.5',
        isSelected ? 'bg-primary' : 'bg-card',
      )}
      style={outline}
      {...touchableProps}
    >
      <Icon icon={icon} color={contentColor} isFilled={isSelected} />
      <AppText
        variant="toolbar"
        sizePt={isNarrow ? CRAMPED_LABEL_SIZE_PT : undefined}
        color={contentColor}
        className="min-w-14 text-center"
      >
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

interface SessionToolbarProps {
  isBookmarksOnly: boolean;
  canShare: boolean;
  onBookmarksOnlyChange(isBookmarksOnly: boolean): void;
  onRename(): void;
  onShare(): void;
  onDelete(): void;
}

export function SessionToolbar({
  isBookmarksOnly,
  canShare,
  onBookmarksOnlyChange,
  onRename,
  onShare,
  onDelete,
}: SessionToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow flex-row flex-wrap gap-1">
      <ActionButton
        role="switch"
        label={t('history.bookmarks.action')}
        aria-checked={isBookmarksOnly}
        icon={Bookmark}
        isSelected={isBookmarksOnly}
        onPress={() => onBookmarksOnlyChange(!isBookmarksOnly)}
      />
      <ActionButton
        label={t('history.rename.action')}
        icon={Pencil}
        onPress={onRename}
      />
      <ActionButton
        label={t('history.share.action')}
        icon={Share}
        disabled={!canShare}
        onPress={onShare}
      />
      <ActionButton
        label={t('common.delete')}
        icon={Trash}
        color="dangerText"
        onPress={onDelete}
      />
    </View>
  );
}
