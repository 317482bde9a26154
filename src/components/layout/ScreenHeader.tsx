import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

const ICON_BY_ACTION = { back: 'chevron-back', close: 'close' } as const;

interface ScreenHeaderProps {
  title: string;
  /** The leading button; "none" on a tab screen. */
  leadingAction?: 'back' | 'close' | 'none';
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leadingAction = 'back',
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {leadingAction !== 'none' && (
        <IconButton
          icon={ICON_BY_ACTION[leadingAction]}
          size={26}
          colour="primary"
          label={t(`common.${leadingAction}`)}
          onPress={() => navigation.goBack()}
          style={styles.leadingButton}
        />
      )}
      <AppText
        role="heading"
        variant="title"
        colour="primary"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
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
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  leadingButton: { marginLeft: -SPACING.lg },
  title: { flex: 1 },
});
