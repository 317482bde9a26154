import { useStore } from 'zustand';
import { formatDateRange, joinDetails } from '../../src/i18n/format';
import { type DevCalendar, INITIAL_CALENDAR_STATE } from '../services/calendar';
import { Entry } from './Entry';
import { PermissionSwitch } from './PermissionSwitch';
import { Section } from './Section';

interface CalendarSectionProps {
  calendar: DevCalendar;
  /** On a phone, each control here is in another app. */
  onReopenApp(): void;
}

export function CalendarSection({
  calendar,
  onReopenApp,
}: CalendarSectionProps) {
  const { permission, writableCalendars } = useStore(calendar.store);
  const events = calendar.listEvents();

  function setReadOnly(isReadOnly: boolean) {
    calendar.store.setState({
      writableCalendars: isReadOnly
        ? []
        : INITIAL_CALENDAR_STATE.writableCalendars,
    });
    onReopenApp();
  }

  function deleteEvent(eventId: string) {
    calendar.deleteEventAsUser(eventId);
    onReopenApp();
  }

  return (
    <Section title="Calendar">
      <PermissionSwitch
        permission={permission}
        onChange={status => {
          calendar.setPermission(status);
          onReopenApp();
        }}
      />
      <label className="row">
        <input
          type="checkbox"
          checked={writableCalendars.length === 0}
          onChange={event => setReadOnly(event.target.checked)}
        />
        No writable calendar
      </label>
      {events.length === 0 && <p className="muted">No events.</p>}
      <ul className="entries">
        {events.map(event => (
          <Entry
            key={event.id}
            title={event.title}
            detail={joinDetails([
              formatDateRange(event.startDate, event.endDate, event.startDate),
              event.startTime ?? 'all day',
              event.calendarId,
            ])}
            action={{ label: 'Delete', onClick: () => deleteEvent(event.id) }}
          />
        ))}
      </ul>
    </Section>
  );
}
