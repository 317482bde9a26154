import { useStore } from 'zustand';
import type { DevServices } from '../createDevServices';
import { Section } from './Section';

export function OutboxSection({ outbox }: Pick<DevServices, 'outbox'>) {
  const { lastMessage, lastOpenedLink } = useStore(outbox);
  return (
    <Section title="Sent messages">
      {lastMessage === null ? (
        <p className="muted">Nothing sent yet.</p>
      ) : (
        <pre>{lastMessage}</pre>
      )}
      {lastOpenedLink !== null && (
        <p className="muted">Opened: {lastOpenedLink}</p>
      )}
    </Section>
  );
}
