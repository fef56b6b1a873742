import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

type CardProps = { children: ReactNode; className?: string };

/** Has no padding of its own, so that rows can reach its edges. Padded content passes `p-4`. */
export function Card({ children, className = '' }: CardProps): ReactElement {
  return (
    <View className={`overflow-hidden rounded-card border border-border bg-surfaceCard ${className}`}>
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function RowGroup({ children, className }: CardProps): ReactElement {
  return (
    <Card className={className}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index === 0 ? '' : 'border-t border-border'}>{row}</View>
      ))}
    </Card>
  );
}

type CardRowProps = { children: ReactNode; isFirst: boolean; isLast: boolean };

/** One row of a virtualised list, drawn as its part of a RowGroup. */
export function CardRow({ children, isFirst, isLast }: CardRowProps): ReactElement {
  const corners = `${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card border-b' : ''}`;
  return (
    <View className={`overflow-hidden border-x border-t border-border bg-surfaceCard ${corners}`}>
      {children}
    </View>
  );
}
