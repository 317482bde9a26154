import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { Notice } from '../../../components/common/Notice';
import { useCalendarAccess } from '../../../hooks/useCalendarAccess';
import { useAppState, useCore } from '../../../hooks/useCore';
import { useRunCommand } from '../../../hooks/useRunCommand';

export function CalendarSettings() {
  const { t } = useTranslation();
  const { links } = useCore().services;
  const { requirePermission, chooseCalendar } = useCalendarAccess();
  const { runCommand } = useRunCommand();
  const calendar = useAppState(state => state.settings.calendar);
  const problem = useAppState(state => state.calendar.problem);

  async function changeCalendar() {
    if (await requirePermission()) {
      await chooseCalendar();
    }
  }

  return (
    <>
      <ListSection title={t('calendar.heading')}>
        <ListRow
          icon="calendar-outline"
          title={t('calendar.settings.title')}
          value={calendar?.title ?? t('calendar.settings.none')}
          hasChevron
          onPress={() => runCommand(changeCalendar, t('calendar.failed'))}
        />
      </ListSection>
      {calendar && problem === 'missing' && (
        <Notice message={t('calendar.settings.missing')} />
      )}
      {calendar && problem === 'denied' && (
        <Notice
          message={t('calendar.settings.paused')}
          action={{
            label: t('calendar.openSettings'),
            onPress: () => links.openAppSettings(),
          }}
        />
      )}
    </>
  );
}
