import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ForegroundColour, SPACING } from '../../constants/theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  colour?: ForegroundColour;
  trailing?: ReactNode;
}

export function SectionHeader({ title, colour, trailing }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="subheading"
        colour={colour}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
