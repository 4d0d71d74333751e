import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** A card of `ListRow`s with a hairline between them, for a screen with the "surface" background. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="overflow-hidden rounded-lg bg-background">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="h-px bg-divider" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
