import Captions from 'lucide-react-native/icons/captions';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import type { ShareFormat } from '../../../features/transcripts/sharing/share-transcript';

const FORMAT_ROWS = [
  { format: 'text', icon: MessageSquareText, accent: 'blue' },
  { format: 'markdown', icon: FileText, accent: 'purple' },
  { format: 'webVtt', icon: Captions, accent: 'green' },
] as const;

interface ShareFormatSheetProps {
  isBookmarksOnly: boolean;
  onSelect(format: ShareFormat): void;
  onClose(): void;
}

export function ShareFormatSheet({
  isBookmarksOnly,
  onSelect,
  onClose,
}: ShareFormatSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(
        isBookmarksOnly
          ? 'history.share.bookmarksTitle'
          : 'history.share.title',
      )}
      onClose={onClose}
    >
      <Section>
        {FORMAT_ROWS.map(({ format, icon, accent }) => (
          <Row
            key={format}
            label={t(`history.share.formats.${format}.label`)}
            description={t(`history.share.formats.${format}.description`)}
            icon={icon}
            accent={accent}
            trailingIcon={null}
            onPress={() => {
              onClose();
              onSelect(format);
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
