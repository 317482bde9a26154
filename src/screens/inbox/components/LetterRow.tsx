import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { type Palette, RADIUS } from '../../../constants/theme';
import { useToday } from '../../../hooks/useCore';
import { useThemedStyles } from '../../../hooks/useTheme';
import { formatRelativeDate, joinDetails } from '../../../i18n/format';
import type { ImportRecord } from '../../../types/imports';
import { toIsoDate } from '../../../utils/dates';

interface LetterRowProps
  extends Pick<ImportRecord, 'fileName' | 'mimeType' | 'receivedAt'> {
  itemCount?: number;
  updatedCount?: number;
  onPress?(): void;
}

function getIcon(mimeType: string): IconName {
  if (mimeType.startsWith('image/')) {
    return 'image-outline';
  }
  return /^(text|message)\//.test(mimeType)
    ? 'mail-outline'
    : 'document-text-outline';
}

/** A waiting share or a saved import. */
export function LetterRow({
  fileName,
  mimeType,
  receivedAt,
  itemCount = 0,
  updatedCount = 0,
  onPress,
}: LetterRowProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  return (
    <ListRow
      title={fileName}
      subtitle={joinDetails([
        formatRelativeDate(toIsoDate(new Date(receivedAt)), today),
        itemCount > 0 && t('inbox.itemCount', { count: itemCount }),
        updatedCount > 0 && t('inbox.updatedCount', { count: updatedCount }),
      ])}
      leading={
        <View style={styles.tile}>
          <Icon name={getIcon(mimeType)} colour="primary" />
        </View>
      }
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      padding: 9,
      borderRadius: RADIUS.field,
      backgroundColor: palette.primaryTint,
    },
  });
