import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';

const MIN_COLUMN_WIDTH = 150;

interface FieldColumnsProps {
  children: ReactNode;
}

/** Lays fields out side by side where they fit at the user's text size. */
export function FieldColumns({ children }: FieldColumnsProps) {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={[styles.column, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
