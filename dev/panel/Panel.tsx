import type { Core } from '../../src/store/core';
import type { DevServices } from '../createDevServices';
import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';
import { OutboxSection } from './OutboxSection';
import { StoreSection } from './StoreSection';

interface PanelProps {
  services: DevServices;
  getCore(): Promise<Core>;
}

/** Controls for the parts of a phone that lie outside the app. */
export function Panel({ services, getCore }: PanelProps) {
  return (
    <>
      <DataSection getCore={getCore} />
      <ClockSection
        clock={services.clock}
        onReopenApp={services.emitForeground}
      />
      <OutboxSection outbox={services.outbox} />
      <StoreSection billing={services.billing} />
    </>
  );
}
