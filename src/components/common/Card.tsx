import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Palette, RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useTheme';

/** A padded card. */
export function Card({ style, ...props }: ViewProps) {
  const styles = useThemedStyles(createStyles);
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card whose children are full-width rows, with a divider between each. */
export function ListCard({ style, children, ...props }: ViewProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View {...props} style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider() {
  return <View style={useThemedStyles(createStyles).divider} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
      boxShadow: palette.cardShadow,
    },
    padded: { padding: SPACING.lg, gap: SPACING.sm },
    clipped: { overflow: 'hidden' },
    divider: { height: 1, backgroundColor: palette.line },
  });
