import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { GradientCard } from '../../../components/common/GradientCard';
import { SPACING } from '../../../constants/theme';
import { useAccessSummary } from '../../../hooks/useAccessSummary';

export function AccessCard() {
  const { title, detail } = useAccessSummary();
  return (
    <GradientCard style={styles.card}>
      <AppText role="heading" variant="heading" colour="onHero">
        {title}
      </AppText>
      <AppText colour="onHero">{detail}</AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.xl },
});
