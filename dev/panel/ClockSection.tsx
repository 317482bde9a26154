import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { useSyncExternalStore } from 'react';
import type { DevClock } from '../services/clock';
import { Section } from './Section';

interface ClockSectionProps {
  clock: DevClock;
  onReopenApp(): void;
}

export function ClockSection({ clock, onReopenApp }: ClockSectionProps) {
  const value = useSyncExternalStore(clock.subscribe, () =>
    format(clock.now(), "yyyy-MM-dd'T'HH:mm"),
  );
  const advanceClock = (dayCount: number) =>
    clock.setTime(addDays(clock.now(), dayCount));

  return (
    <Section title="Clock">
      {/* Submitting, rather than each keystroke, avoids jumping to a half-typed year. */}
      <form
        className="row"
        action={form => clock.setTime(new Date(String(form.get('time'))))}
      >
        <input
          key={value}
          name="time"
          type="datetime-local"
          aria-label="Date and time"
          required
          defaultValue={value}
        />
        <button>Set</button>
      </form>
      <div className="row">
        <button onClick={() => advanceClock(1)}>+1 day</button>
        <button onClick={() => advanceClock(7)}>+1 week</button>
        <button onClick={() => clock.setTime(new Date())}>Now</button>
        <button onClick={onReopenApp}>Reopen app</button>
      </div>
    </Section>
  );
}
