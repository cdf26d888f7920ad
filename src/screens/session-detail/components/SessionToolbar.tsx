import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToolbarButton } from '../../../components/ToolbarButton';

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
      <ToolbarButton
        label={t('history.bookmarks.action')}
        icon={Bookmark}
        isSelected={isBookmarksOnly}
        onPress={() => onBookmarksOnlyChange(!isBookmarksOnly)}
      />
      <ToolbarButton
        label={t('history.rename.action')}
        icon={Pencil}
        onPress={onRename}
      />
      <ToolbarButton
        label={t('history.share.action')}
        icon={Share}
        disabled={!canShare}
        onPress={onShare}
      />
      <ToolbarButton
        label={t('common.delete')}
        icon={Trash}
        color="dangerText"
        onPress={onDelete}
      />
    </View>
  );
}
