import type { Core } from '../../src/store/core';
import type { DevServices } from '../createDevServices';
import { CalendarSection } from './CalendarSection';
import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';
import { LettersSection } from './LettersSection';
import { NotificationsSection } from './NotificationsSection';
import { OutboxSection } from './OutboxSection';
import { StoreSection } from './StoreSection';
import { WidgetSection } from './WidgetSection';

interface PanelProps {
  services: DevServices;
  getCore(): Promise<Core>;
}

/** Controls for the parts of a phone that lie outside the app. */
export function Panel({ services, getCore }: PanelProps) {
  return (
    <>
      <DataSection getCore={getCore} />
      <LettersSection letters={services.letters} />
      <ClockSection
        clock={services.clock}
        onReopenApp={services.emitForeground}
      />
      <WidgetSection
        widget={services.widget}
        clock={services.clock}
        onPress={services.pressWidget}
      />
      <NotificationsSection
        reminders={services.reminders}
        clock={services.clock}
        onReopenApp={services.emitForeground}
      />
      <CalendarSection
        calendar={services.calendar}
        onReopenApp={services.emitForeground}
      />
      <OutboxSection outbox={services.outbox} />
      <StoreSection billing={services.billing} />
    </>
  );
}
