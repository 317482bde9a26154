import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { YearGroupsBanner } from '../../family/components/YearGroupsBanner';
import { ChildFilter } from './ChildFilter';
import { ReadOnlyBanner } from './ReadOnlyBanner';

export const WeekListHeader = memo(function WeekListHeaderContent() {
  return (
    <View style={styles.header}>
      <ChildFilter />
      <ReadOnlyBanner />
      <YearGroupsBanner />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
