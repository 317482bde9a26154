import { format } from 'date-fns/format';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Clock } from '../../src/services/device';
import type { DevReminders } from '../services/reminders';
import { Entry } from './Entry';
import { PermissionSwitch } from './PermissionSwitch';
import { Section } from './Section';

interface NotificationsSectionProps {
  reminders: DevReminders;
  clock: Clock;
  onReopenApp(): void;
}

export function NotificationsSection({
  reminders,
  clock,
  onReopenApp,
}: NotificationsSectionProps) {
  const { permission } = useStore(reminders.store);
  const displayedCount = useSyncExternalStore(
    clock.subscribe,
    () => reminders.listDisplayed().length,
  );
  const scheduled = reminders.listScheduled();

  return (
    <Section title="Notifications">
      <PermissionSwitch
        permission={permission}
        onChange={status => {
          reminders.setPermission(status);
          onReopenApp();
        }}
      />
      {displayedCount === 0 && <p className="muted">The tray is empty.</p>}
      <ul className="entries" aria-label="Tray">
        {reminders.listDisplayed().map(reminder => {
          const onClick = () => {
            reminders.pressDone(reminder);
            onReopenApp();
          };
          return (
            <Entry
              key={reminder.id}
              title={reminder.title}
              detail={reminder.body}
              action={reminder.itemId ? { label: 'Done', onClick } : undefined}
            />
          );
        })}
      </ul>
      <h3>Scheduled ({scheduled.length})</h3>
      <ul className="entries" aria-label="Scheduled">
        {scheduled.map(({ id, title, fireAt }) => (
          <Entry
            key={id}
            title={title}
            detail={format(fireAt, 'EEE d MMM, HH:mm')}
          />
        ))}
      </ul>
    </Section>
  );
}
