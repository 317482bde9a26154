import { useStore } from 'zustand';
import { useAsyncValue } from '../../src/hooks/useAsyncValue';
import type { Core } from '../../src/store/core';
import { addSampleFamily } from '../samples/family';
import { addSampleItems } from '../samples/items';
import { Section } from './Section';

async function resetStorage() {
  localStorage.clear();
  for (const { name } of await indexedDB.databases()) {
    // The deletion completes when the reload closes the open connections.
    indexedDB.deleteDatabase(name ?? '');
  }
  location.reload();
}

function LoadSampleButton({ core }: { core: Core }) {
  const hasChildren = useStore(core.store, state => state.children.length > 0);
  async function loadSample() {
    await addSampleItems(core, await addSampleFamily(core));
  }
  return (
    <button disabled={hasChildren} onClick={loadSample}>
      Load sample family
    </button>
  );
}

export function DataSection({ getCore }: { getCore(): Promise<Core> }) {
  const core = useAsyncValue(getCore);
  return (
    <Section title="Data">
      <div className="row">
        {core.status === 'loaded' && <LoadSampleButton core={core.value} />}
        <button onClick={resetStorage}>Reset</button>
      </div>
    </Section>
  );
}
