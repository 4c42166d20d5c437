import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColours, type Colour } from './theme.ts';

export function Card({
  fill = 'card',
  children,
}: {
  fill?: Colour;
  children: ReactNode;
}): ReactNode {
  const colours = useColours();
  return <View style={[styles.card, { backgroundColor: colours[fill] }]}>{children}</View>;
}

/** A card of a few rows with lines between them. A list that can grow is a `ListScreen`. */
export function List({ children }: { children: ReactNode }): ReactNode {
  const colours = useColours();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.list, { backgroundColor: colours.card }]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && { borderTopWidth: 1, borderColor: colours.line }}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.md, borderRadius: RADIUS },
  list: { borderRadius: RADIUS, overflow: 'hidden' },
});
