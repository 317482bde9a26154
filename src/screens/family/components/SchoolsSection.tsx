import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { useAppState, useToday } from '../../../hooks/useCore';
import { formatDateRange, joinDetails } from '../../../i18n/format';
import { partitionHolidays } from '../../../planner/schoolHolidays';

export function SchoolsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const schools = useAppState(state => state.schools);
  const holidays = useAppState(state => state.holidays);

  function describeNextHoliday(schoolId: string): string {
    const [next] = partitionHolidays(holidays, schoolId, today).upcoming;
    return next
      ? joinDetails([
          next.name,
          formatDateRange(next.startDate, next.endDate, today),
        ])
      : t('family.school.noHolidays');
  }

  return (
    <ListSection title={t('family.schools')}>
      {schools.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="school-outline"
          title={name}
          subtitle={describeNextHoliday(id)}
          hasChevron
          onPress={() => navigation.navigate('School', { schoolId: id })}
        />
      ))}
    </ListSection>
  );
}
