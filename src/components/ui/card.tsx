import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

const CARD_CLASSES = 'overflow-hidden rounded-2xl border border-border bg-surface p-3.5';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?: () => void;
  className?: string;
}

export function Card({ onPress, className, children }: CardProps): ReactElement {
  if (!onPress) return <View className={mergeClasses(CARD_CLASSES, className)}>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={mergeClasses(CARD_CLASSES, 'active:opacity-70', className)}
    >
      {children}
    </Pressable>
  );
}

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={mergeClasses('h-px bg-border', className)} />;
}

/** A card without padding that draws a divider between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="p-0">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
