import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Clock } from '../../src/services/device';
import { toIsoDate } from '../../src/utils/dates';
import type { DevWidget } from '../services/widget';
import { Section } from './Section';
import './entries.css';

interface WidgetSectionProps {
  widget: DevWidget;
  clock: Clock;
  onPress(): void;
}

/** Displays the published snapshot as the native widgets do. */
export function WidgetSection({ widget, clock, onPress }: WidgetSectionProps) {
  const { snapshot } = useStore(widget.store);
  const today = useSyncExternalStore(clock.subscribe, () =>
    toIsoDate(clock.now()),
  );
  const entry = widget.getEntry(today);
  if (!snapshot || !entry) {
    return null;
  }
  const moreCount = entry.openCount - entry.rows.length;

  return (
    <Section title="Widget">
      <div className="widget">
        <h3>{snapshot.heading}</h3>
        {entry.rows.length === 0 && (
          <p className="muted">{snapshot.emptyLabel}</p>
        )}
        <ul>
          {entry.rows.map(row => (
            <li key={row.itemId} className="entry">
              <span
                className="dot"
                role="img"
                aria-label={row.childName}
                style={{ background: row.childColour }}
              />
              <p>{row.title}</p>{' '}
              <span className={row.isOverdue ? 'overdue' : 'muted'}>
                {row.dateLabel}
              </span>
            </li>
          ))}
        </ul>
        {moreCount > 0 && (
          <p className="muted">
            {snapshot.moreLabelTemplate.replace('{count}', String(moreCount))}
          </p>
        )}
      </div>
      <button onClick={onPress}>Tap the widget</button>
    </Section>
  );
}
