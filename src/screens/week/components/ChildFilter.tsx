import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChildDot } from '../../../components/common/ChildDot';
import { Chip } from '../../../components/common/Chip';
import { SPACING } from '../../../constants/theme';
import { useAppState } from '../../../hooks/useCore';
import { useWeekActions } from '../hooks/useWeekActions';

export function ChildFilter() {
  const { t } = useTranslation();
  const children = useAppState(state => state.children);
  const childFilterId = useAppState(state => state.childFilterId);
  const { filterByChild } = useWeekActions();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('week.childFilter')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('week.allChildren')}
        isSelected={childFilterId === null}
        onPress={() => filterByChild(null)}
      />
      {children.map(({ id, name, colour }) => (
        <Chip
          key={id}
          label={name}
          leading={<ChildDot colour={colour} />}
          isSelected={childFilterId === id}
          onPress={() => filterByChild(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
