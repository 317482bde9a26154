import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Checkbox } from '../../../components/common/Checkbox';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { LinkedText } from '../../../components/common/LinkedText';
import { SPACING } from '../../../constants/theme';
import type { Draft } from '../../../types/drafts';
import type { DraftEdit, ReviewEntry } from '../../../types/review';
import { isDeepEqual } from '../../../utils/equality';
import type { FieldEditorName, FieldEditors } from '../hooks/useFieldEditors';
import { DraftChips } from './DraftChips';
import { DraftTitle } from './DraftTitle';
import { DraftWarnings } from './DraftWarnings';
import { HolidayOffer } from './HolidayOffer';
import { ScheduleChangeNotice } from './ScheduleChangeNotice';
import { SourceLine } from './SourceLine';

interface DraftCardProps {
  entry: ReviewEntry;
  editors: FieldEditors;
  onEdit(guess: Draft, edit: DraftEdit): void;
}

/** Compared by value, because each edit rebuilds every entry. */
export const DraftCard = memo(function DraftCardContent({
  entry,
  editors,
  onEdit,
}: DraftCardProps) {
  const { t } = useTranslation();
  const { draft, isChecked } = entry;
  const label = draft.title || t('review.draft.untitled');
  const applyEdit = (edit: DraftEdit) => onEdit(entry.guess, edit);

  async function editField(name: FieldEditorName) {
    const fields = await editors[name](draft);
    if (fields) {
      applyEdit({ fields });
    }
  }

  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <View style={styles.titleRow}>
        <Checkbox
          shape="square"
          label={label}
          isChecked={isChecked}
          onToggle={() => applyEdit({ isChecked: !isChecked })}
        />
        <DraftTitle
          title={draft.title}
          onChange={title => applyEdit({ fields: { title } })}
        />
        <IconButton
          icon="pencil"
          size={18}
          colour="textSecondary"
          label={t('review.draft.details')}
          onPress={() => editField('details')}
        />
      </View>
      <DraftChips draft={draft} onPress={editField} />
      {draft.sourceLine !== '' && (
        <SourceLine text={draft.sourceLine} highlights={draft.highlights} />
      )}
      {draft.notes !== null && draft.notes !== draft.sourceLine && (
        <View style={styles.notesRow}>
          <Icon name="reader-outline" size={18} colour="textSecondary" />
          <LinkedText
            text={draft.notes}
            variant="detail"
            numberOfLines={3}
            style={styles.notes}
          />
        </View>
      )}
      <DraftWarnings entry={entry} onEdit={applyEdit} />
      <ScheduleChangeNotice entry={entry} onEdit={applyEdit} />
      {entry.holidays.length > 0 && (
        <HolidayOffer entry={entry} onEdit={applyEdit} />
      )}
    </Card>
  );
},
isDeepEqual);

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingTop: SPACING.xs },
  notesRow: { flexDirection: 'row', gap: 6 },
  notes: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: -SPACING.sm,
    marginBottom: -SPACING.sm,
  },
});
