import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAppState, useToday } from '../../hooks/useCore';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { formatDateRange } from '../../i18n/format';
import { partitionHolidays } from '../../planner/schoolHolidays';
import type { Holiday } from '../../types/family';
import type { ScreenProps } from '../../types/navigation';
import { useSchoolName } from './hooks/useSchoolName';

const MAX_ENDED_HOLIDAYS = 10;

export function SchoolScreen({ route }: ScreenProps<'School'>) {
  const { t } = useTranslation();
  const today = useToday();
  const openEditor = useOpenEditor();
  const { schoolId } = route.params;
  const schoolName = useSchoolName(schoolId);
  const holidays = useAppState(state => state.holidays);
  const { upcoming, ended } = partitionHolidays(holidays, schoolId, today);

  const getRowText = ({ name, startDate, endDate }: Holiday) => ({
    title: name,
    subtitle: formatDateRange(startDate, endDate, today),
  });
  const renameButton = (
    <IconButton
      icon="pencil"
      colour="primary"
      label={t('family.school.rename')}
      onPress={() => openEditor('SchoolEditor', { schoolId })}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={schoolName} trailing={renameButton} />}
      footer={
        <Button
          icon="add"
          label={t('family.holiday.add')}
          onPress={() => openEditor('HolidayEditor', { schoolId })}
        />
      }
    >
      {upcoming.length === 0 ? (
        <EmptyState
          icon="sunny-outline"
          title={t('family.school.noHolidays')}
          message={t('family.school.holidaysHint')}
        />
      ) : (
        <AppText colour="textSecondary">
          {t('family.school.holidaysHint')}
        </AppText>
      )}
      <ListSection title={t('family.school.upcomingHolidays')}>
        {upcoming.map(holiday => (
          <ListRow
            key={holiday.id}
            {...getRowText(holiday)}
            hasChevron
            onPress={() =>
              openEditor('HolidayEditor', { schoolId, holidayId: holiday.id })
            }
          />
        ))}
      </ListSection>
      <ListSection title={t('family.school.pastHolidays')}>
        {ended.slice(0, MAX_ENDED_HOLIDAYS).map(holiday => (
          <ListRow
            key={holiday.id}
            {...getRowText(holiday)}
            colour="textSecondary"
          />
        ))}
      </ListSection>
    </Screen>
  );
}
