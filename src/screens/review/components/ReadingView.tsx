import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingCards } from '../../../components/animations/LoadingCards';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { PrivacyLine } from '../../../components/common/PrivacyLine';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { type Palette, RADIUS } from '../../../constants/theme';
import { useThemedStyles } from '../../../hooks/useTheme';
import { joinDetails } from '../../../i18n/format';
import type { ReadingProgress } from '../../../types/reading';

interface ReadingViewProps {
  progress: ReadingProgress;
  onSkipModel(): void;
}

export function ReadingView({ progress, onSkipModel }: ReadingViewProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const { stage, completedCount, totalCount } = progress;
  const step = Math.min(completedCount + 1, totalCount);
  const percentage = (100 * (completedCount + 1)) / (totalCount + 1);

  return (
    <Screen
      header={<ScreenHeader title={t('review.reading.title')} />}
      footer={
        <>
          {stage === 'model' && (
            <Button label={t('review.reading.skip')} onPress={onSkipModel} />
          )}
          <Button
            label={t('common.cancel')}
            variant="neutral"
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <Card>
        <AppText variant="subheading" accessibilityLiveRegion="polite">
          {joinDetails([
            t(`review.reading.${stage}`),
            totalCount > 1 &&
              t('review.reading.step', { step, total: totalCount }),
          ])}
        </AppText>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percentage}%` }]} />
        </View>
        <PrivacyLine text={t('review.reading.privacy')} />
      </Card>
      <LoadingCards />
    </Screen>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: { borderRadius: RADIUS.pill, backgroundColor: palette.primaryTint },
    bar: {
      height: 8,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.primary,
    },
  });
