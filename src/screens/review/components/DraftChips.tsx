import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChildDot } from '../../../components/common/ChildDot';
import { Icon } from '../../../components/common/Icon';
import { KindIcon } from '../../../components/common/KindIcon';
import { SPACING } from '../../../constants/theme';
import { useAppState, useLocale, useToday } from '../../../hooks/useCore';
import {
  formatDateRange,
  formatList,
  formatMoney,
  formatRecurrence,
  formatTime,
} from '../../../i18n/format';
import { getSelectedWeekdays } from '../../../planner/recurrenceEditing';
import type { ReviewDraft } from '../../../types/review';
import type { FieldEditorName } from '../hooks/useFieldEditors';
import { FieldChip } from './FieldChip';

interface DraftChipsProps {
  draft: ReviewDraft;
  onPress(editorName: FieldEditorName): void;
}

export function DraftChips({ draft, onPress }: DraftChipsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const locale = useLocale();
  const { kind, childIds, dueDate, endDate, dueTime, amount, recurrences } =
    draft;
  const children = useAppState(state => state.children).filter(child =>
    childIds.includes(child.id),
  );
  const names = formatList(children.map(child => child.name));

  return (
    <View style={styles.chips}>
      <FieldChip
        label={t('item.fields.kind')}
        value={t(`common.kinds.${kind}`)}
        leading={<KindIcon kind={kind} size={14} />}
        onPress={() => onPress('kind')}
      />
      <FieldChip
        label={t('item.fields.child')}
        value={names || t('review.draft.chooseChild')}
        isMissing={!names}
        leading={children.map(child => (
          <ChildDot key={child.id} colour={child.colour} />
        ))}
        onPress={() => onPress('child')}
      />
      <FieldChip
        label={t('item.fields.dueDate')}
        value={
          dueDate
            ? formatDateRange(dueDate, endDate, today)
            : t('review.draft.chooseDate')
        }
        isMissing={!dueDate}
        onPress={() => onPress('dueDate')}
      />
      {dueTime !== null && (
        <FieldChip
          label={t('item.fields.dueTime')}
          value={formatTime(dueTime, locale)}
          onPress={() => onPress('dueTime')}
        />
      )}
      {(amount !== null || kind === 'money') && (
        <FieldChip
          label={t('item.fields.amount')}
          value={
            amount ? formatMoney(amount, locale) : t('review.draft.addAmount')
          }
          onPress={() => onPress('amount')}
        />
      )}
      {recurrences[0] && (
        <FieldChip
          label={t('item.repeat.label')}
          value={formatRecurrence(
            recurrences[0],
            today,
            getSelectedWeekdays(recurrences),
          )}
          leading={<Icon name="repeat" size={14} colour="textSecondary" />}
          onPress={() => onPress('recurrences')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginBottom: -SPACING.xs,
  },
});
