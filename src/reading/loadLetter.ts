import type { LocalFile } from '../services/files';
import type {
  LoadedFile,
  LoadedLetter,
  ReadingNotice,
  ReadingOptions,
} from '../types/reading';
import { createCheckpoint, raceWithSignal, throwIfAborted } from './checkpoint';
import { getBlockText, type Block } from './document';
import { getUnreadableReason, UnreadableFileError } from './errors';
import { isBareLink } from './formats/links';
import { SourceReader, type ReadingServices } from './formats/SourceReader';
import { classifyFragment } from './structure/classifyFragment';
import type { Fragment } from './structure/fragments';
import { mapInSlices, runTask, type Task } from './tasks';

/**
 * Reads `files` as the parts of one letter. An unreadable file becomes a notice.
 * Rejects with `UnreadableFileError` if no file yields text, and with
 * `ReadingAbortedError` as soon as `options.signal` is aborted.
 */
export function loadLetter(
  files: LocalFile[],
  services: ReadingServices,
  options: ReadingOptions = {},
): Promise<LoadedLetter> {
  return raceWithSignal(readFiles(files, services, options), options.signal);
}

async function readFiles(
  files: LocalFile[],
  services: ReadingServices,
  options: ReadingOptions,
): Promise<LoadedLetter> {
  const sourceReader = new SourceReader(services, options, files.length);
  const loadedFiles: LoadedFile[] = [];
  const fileNotices: ReadingNotice[] = [];
  for (const file of files) {
    throwIfAborted(options.signal);
    try {
      loadedFiles.push({
        ...file,
        format: await sourceReader.readFile(file.path),
      });
    } catch (error) {
      const reason = getUnreadableReason(error);
      fileNotices.push({ type: 'fileOmitted', fileName: file.name, reason });
    }
  }

  const { contents } = sourceReader;
  const notices = [...sourceReader.getNotices(), ...fileNotices];
  const blocks = await runTask(
    classifyFragments(contents.flatMap(content => content.fragments)),
    createCheckpoint(options.signal),
  );
  if (blocks.length === 0) {
    const failure = notices.find(notice => notice.type === 'fileOmitted');
    throw new UnreadableFileError(failure?.reason ?? 'empty');
  }
  if (blocks.every(block => isBareLink(getBlockText(block)))) {
    throw new UnreadableFileError('linkOnly');
  }
  return {
    document: {
      blocks,
      sentDate: contents.find(content => content.sentDate)?.sentDate ?? null,
      sender: contents.find(content => content.sender)?.sender ?? null,
    },
    notices,
    files: loadedFiles,
  };
}

function* classifyFragments(fragments: Fragment[]): Task<Block[]> {
  const blocks = yield* mapInSlices(fragments, (_, index) =>
    classifyFragment(fragments, index),
  );
  return blocks.filter(block => block !== null);
}
