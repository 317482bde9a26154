import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkedText } from '../../../components/common/LinkedText';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { SPACING } from '../../../constants/theme';
import { useToday } from '../../../hooks/useCore';
import { formatDate } from '../../../i18n/format';
import type { ImportRecord } from '../../../types/imports';
import { toIsoDate } from '../../../utils/dates';

interface SourceSectionProps {
  importRecord: ImportRecord | null;
  snippet: string | null;
}

/** The letter that an item came from. Renders nothing for a typed item. */
export function SourceSection({ importRecord, snippet }: SourceSectionProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ListSection title={t('item.detail.source')}>
      {importRecord && (
        <ListRow
          icon="document-text-outline"
          title={importRecord.fileName}
          subtitle={formatDate(
            toIsoDate(new Date(importRecord.receivedAt)),
            today,
          )}
        />
      )}
      {snippet !== null && (
        <LinkedText
          selectable
          text={snippet}
          colour="textSecondary"
          style={styles.snippet}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({ snippet: { padding: SPACING.lg } });
