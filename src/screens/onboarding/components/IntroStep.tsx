import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FadeUp } from '../../../components/animations/FadeUp';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/layout/Screen';
import { type Palette, RADIUS, SPACING } from '../../../constants/theme';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useThemedStyles } from '../../../hooks/useTheme';
import { IntroIllustration, type IntroPanel } from './IntroIllustration';

const PANELS: IntroPanel[] = ['share', 'review', 'week'];

interface IntroStepProps {
  onComplete(): void;
}

export function IntroStep({ onComplete }: IntroStepProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [panel, setPanel] = useState<IntroPanel>('share');
  const panelIndex = PANELS.indexOf(panel);
  const previousPanel = PANELS[panelIndex - 1];
  const nextPanel = PANELS[panelIndex + 1];
  const showPreviousPanel = () => setPanel(previousPanel ?? panel);
  useHardwareBack(showPreviousPanel, previousPanel !== undefined);

  return (
    <Screen
      footer={
        <View style={styles.buttons}>
          <Button
            variant="neutral"
            label={t(previousPanel ? 'common.back' : 'onboarding.skip')}
            onPress={previousPanel ? showPreviousPanel : onComplete}
          />
          <Button
            label={t(nextPanel ? 'onboarding.next' : 'onboarding.start')}
            onPress={nextPanel ? () => setPanel(nextPanel) : onComplete}
            style={styles.primaryButton}
          />
        </View>
      }
    >
      <IntroIllustration panel={panel} />
      <FadeUp key={panel} style={styles.text}>
        <AppText role="heading" variant="title" style={styles.centred}>
          {t(`onboarding.${panel}.title`)}
        </AppText>
        <AppText colour="textSecondary" style={styles.centred}>
          {t(`onboarding.${panel}.message`)}
        </AppText>
      </FadeUp>
      <View
        accessible
        role="img"
        aria-label={t('onboarding.progress', {
          step: panelIndex + 1,
          total: PANELS.length,
        })}
        style={styles.dots}
      >
        {PANELS.map(name => (
          <View
            key={name}
            style={[styles.dot, name === panel && styles.currentDot]}
          />
        ))}
      </View>
    </Screen>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    text: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: SPACING.sm,
      padding: SPACING.sm,
    },
    centred: { textAlign: 'center' },
    dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
    dot: {
      width: 8,
      height: 8,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.outline,
    },
    currentDot: { width: 24, backgroundColor: palette.primary },
    buttons: { flexDirection: 'row', gap: SPACING.md },
    primaryButton: { flex: 1 },
  });
