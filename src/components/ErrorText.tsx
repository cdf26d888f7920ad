import type { ReactElement } from 'react';
import { useAnnouncement } from './accessibility/use-announcement';
import { AppText } from './AppText';

interface ErrorTextProps {
  message: string;
  className?: string;
}

/** An error beside the field or button that caused it, announced when it appears. */
export function ErrorText({
  message,
  className,
}: ErrorTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <AppText
      role="alert"
      variant="secondary"
      color="dangerText"
      className={className}
    >
      {message}
    </AppText>
  );
}
