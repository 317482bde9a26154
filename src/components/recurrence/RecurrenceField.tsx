import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import {
  changeFrequency,
  getSelectedWeekdays,
  toggleWeekday,
} from '../../planner/recurrenceEditing';
import type { IsoDate } from '../../types/dates';
import type { Item, Recurrence } from '../../types/items';
import { ListCard } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';
import { DateField } from '../forms/DateField';
import { Field } from '../forms/Field';
import { OptionTile, OptionTileGroup } from '../forms/OptionTile';
import { MonthDayField, WeekdaysField } from './DayFields';
import { RecurrenceSummary } from './RecurrenceSummary';

const FREQUENCIES = ['weekly', 'fortnightly', 'monthly'] as const;

interface RecurrenceFieldProps {
  /** Empty for a one-off item; one entry for each selected weekday. */
  recurrences: Recurrence[];
  /** Gives a new rule its weekday or day of the month. */
  dueDate: IsoDate;
  /** The saved item that is being edited, if any. */
  item?: Item | null;
  /** Selects the school whose holidays the next dates skip. */
  childId: string | null;
  /** Shown beside the end date, the only part that can be invalid. */
  error?: string;
  onChange(recurrences: Recurrence[]): void;
}

export function RecurrenceField({
  recurrences,
  dueDate,
  item,
  childId,
  error,
  onChange,
}: RecurrenceFieldProps) {
  const { t } = useTranslation();
  const [recurrence] = recurrences;

  const updateAll = (changes: Partial<Recurrence>) =>
    onChange(recurrences.map(entry => ({ ...entry, ...changes })));

  return (
    <View style={styles.fields}>
      <Field label={t('item.repeat.label')}>
        <OptionTileGroup role="radiogroup" aria-label={t('item.repeat.label')}>
          <OptionTile
            role="radio"
            label={t('item.repeat.never')}
            isSelected={!recurrence}
            onPress={() => onChange([])}
          />
          {FREQUENCIES.map(frequency => (
            <OptionTile
              key={frequency}
              role="radio"
              label={t(`item.repeat.${frequency}`)}
              isSelected={recurrence?.rule.frequency === frequency}
              onPress={() =>
                onChange(changeFrequency(recurrences, frequency, dueDate))
              }
            />
          ))}
        </OptionTileGroup>
      </Field>
      {recurrence && (
        <>
          {recurrence.rule.frequency === 'monthly' ? (
            <MonthDayField
              monthDay={recurrence.rule.monthDay}
              onChange={monthDay =>
                updateAll({ rule: { frequency: 'monthly', monthDay } })
              }
            />
          ) : (
            <WeekdaysField
              selectedWeekdays={getSelectedWeekdays(recurrences)}
              onToggle={weekday =>
                onChange(toggleWeekday(recurrences, weekday))
              }
            />
          )}
          <DateField
            label={t('item.repeat.until')}
            date={recurrence.endDate}
            suggestedDate={dueDate}
            placeholder={t('item.repeat.noEnd')}
            error={error}
            onChange={endDate => updateAll({ endDate })}
            onClear={() => updateAll({ endDate: null })}
          />
          <ListCard>
            <SwitchRow
              title={t('item.repeat.termTime')}
              subtitle={t('item.repeat.termTimeHint')}
              isOn={recurrence.isTermTimeOnly}
              onChange={isTermTimeOnly => updateAll({ isTermTimeOnly })}
            />
          </ListCard>
          <RecurrenceSummary
            recurrences={recurrences}
            dueDate={dueDate}
            item={item}
            childId={childId}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
