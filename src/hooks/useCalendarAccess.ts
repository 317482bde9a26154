import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from './useCore';
import { useDialogs } from './useDialogs';

/** The steps before a calendar change. Each tells the user why it failed. */
export function useCalendarAccess() {
  const { t } = useTranslation();
  const core = useCore();
  const { chooseOne, confirmAction } = useDialogs();

  return useMemo(() => {
    const { calendar, links } = core.services;
    const getChosenId = () => core.store.getState().settings.calendar?.id;

    async function showProblem(problem: 'denied' | 'unavailable') {
      const isConfirmed = await confirmAction({
        title: t(`calendar.${problem}.title`),
        message: t(`calendar.${problem}.message`),
        confirmLabel: t('calendar.openSettings'),
        cancelLabel: t('calendar.notNow'),
      });
      if (isConfirmed) {
        await links.openAppSettings();
      }
    }

    async function requirePermission(): Promise<boolean> {
      const isGranted =
        (await calendar.hasPermission()) ||
        (await calendar.requestPermission());
      if (!isGranted) {
        await showProblem('denied');
      }
      return isGranted;
    }

    /** Asks which calendar receives new events, and saves the choice. */
    async function chooseCalendar() {
      const calendars = await calendar.listWritableCalendars();
      if (calendars.length === 0) {
        await showProblem('unavailable');
        return undefined;
      }
      const chosen = await chooseOne({
        title: t('calendar.choose.title'),
        message: t('calendar.choose.message'),
        options: calendars.map(option => ({
          value: option,
          title: option.title,
          subtitle: option.accountName,
          icon: 'calendar-outline',
        })),
        selectedValue: calendars.find(({ id }) => id === getChosenId()),
      });
      if (chosen) {
        await core.settings.updateSettings({
          calendar: { id: chosen.id, title: chosen.title },
        });
      }
      return chosen;
    }

    /** Resolves to the calendar that receives new events, if it can be used. */
    async function requireCalendar() {
      if (!(await requirePermission())) {
        return undefined;
      }
      return (await core.calendar.findChosenCalendar()) ?? chooseCalendar();
    }

    return { requirePermission, chooseCalendar, requireCalendar };
  }, [chooseOne, confirmAction, core, t]);
}
