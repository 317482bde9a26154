import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { SPACING } from '../../../constants/theme';

interface CollapsedHeaderProps {
  count: number;
  isExpanded: boolean;
  onToggle(): void;
}

export function CollapsedHeader({
  count,
  isExpanded,
  onToggle,
}: CollapsedHeaderProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.header}
    >
      <AppText variant="subheading" style={styles.title}>
        {t('review.groups.collapsed', { count })}
      </AppText>
      <AppText variant="caption" colour="textSecondary" style={styles.hint}>
        {t('review.groups.collapsedHint')}
      </AppText>
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={16}
        colour="textSecondary"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  title: { maxWidth: '50%' },
  hint: { flex: 1, fontWeight: '400', textAlign: 'right' },
});
