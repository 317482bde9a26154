import { useEffect } from 'react';
import type { DevLetterServices } from '../services/letterServices';
import { chooseFiles } from '../services/pickers';
import { Section } from './Section';

const SAMPLE_LETTERS = Object.entries(
  import.meta.glob<string>('../samples/letters/*.{pdf,txt,jpg,eml,docx,html}', {
    query: '?url&inline',
    import: 'default',
  }),
).map(([path, loadUrl]) => ({ name: path.replace(/.*\//, ''), loadUrl }));

/** Calls `onDrop` with the files that are dropped anywhere on the page. */
function useFileDrop(onDrop: (files: File[]) => void) {
  useEffect(() => {
    const controller = new AbortController();
    function handleDragEvent(event: DragEvent) {
      if (event.dataTransfer?.types.includes('Files')) {
        event.preventDefault();
        if (event.type === 'drop') {
          onDrop([...event.dataTransfer.files]);
        }
      }
    }
    window.addEventListener('dragover', handleDragEvent, controller);
    window.addEventListener('drop', handleDragEvent, controller);
    return () => controller.abort();
  }, [onDrop]);
}

export function LettersSection({ letters }: { letters: DevLetterServices }) {
  const { shareFiles } = letters;
  useFileDrop(shareFiles);

  async function shareChosenFiles() {
    const files = await chooseFiles({ multiple: true });
    if (files.length > 0) {
      await shareFiles(files);
    }
  }

  async function shareSample({ name, loadUrl }: (typeof SAMPLE_LETTERS)[0]) {
    const blob = await (await fetch(await loadUrl())).blob();
    await shareFiles([new File([blob], name, { type: blob.type })]);
  }

  return (
    <Section title="Share a letter">
      <div className="row">
        <button onClick={shareChosenFiles}>Choose a file</button>
        <span className="muted">or drop one on this page</span>
      </div>
      <p className="muted">Samples, written for the sample family:</p>
      <div className="row">
        {SAMPLE_LETTERS.map(sample => (
          <button key={sample.name} onClick={() => shareSample(sample)}>
            {sample.name}
          </button>
        ))}
      </div>
    </Section>
  );
}
