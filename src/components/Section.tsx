import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="secondary"
      weight="semibold"
      color="textMuted"
      className="px-1 uppercase tracking-wide"
    >
      {title}
    </AppText>
  );
}

export function Separator(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** An optional uppercase label over a card whose children are separated by hairlines. */
export function Section({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title !== undefined && <SectionLabel title={title} />}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
