import { basename, resolve } from 'node:path';
import { z } from 'zod';
import {
  MAX_IMPORT_CHARACTERS,
  MAX_IMPORT_MEGABYTES,
  MIN_CHECKED_CONFIDENCE,
} from '../../src/constants/limits';
import type { UnreadableFileError } from '../../src/reading/errors';
import { extractDrafts } from '../../src/reading/extractDrafts';
import { loadLetter } from '../../src/reading/loadLetter';
import type { Block } from '../../src/reading/document';
import type { Reader } from '../../src/services/reader';
import type { Draft } from '../../src/types/drafts';
import type { ReadingNotice, UnreadableReason } from '../../src/types/reading';
import { nodeFiles } from './nodeFiles.mts';

export const jobSchema = z.object({
  /** Several files are the parts of one letter. */
  file: z.union([z.string(), z.array(z.string())]),
  today: z.iso.date('Expected a date formatted YYYY-MM-DD'),
  locale: z.string(),
  children: z.array(
    z.object({
      name: z.string().min(1),
      school: z.string().nullish(),
      yearGroup: z.string().nullish(),
      className: z.string().nullish(),
    }),
  ),
});

export type Job = z.infer<typeof jobSchema>;
export type DraftRecord = ReturnType<typeof toDraftRecord>;

export interface JobResult {
  blocks: Block[];
  drafts: DraftRecord[];
  notices: string[];
  error: string | null;
}

const CAUSES: Record<UnreadableReason, string> = {
  empty: 'it has no text',
  locked: 'it is password-protected',
  corrupt: 'it is damaged or missing',
  unknownFormat: 'it is not a PDF, image, .docx, email, HTML or text file',
  unknownEncoding: 'its text is not valid UTF-8 or UTF-16',
  tooLarge: `it is over ${MAX_IMPORT_MEGABYTES} MB or has too many pixels`,
  tooMuchText: `it has over ${MAX_IMPORT_CHARACTERS} characters`,
  linkOnly: 'it holds only a link',
};

export async function runJob(job: Job, reader: Reader): Promise<JobResult> {
  const files = [job.file]
    .flat()
    .map(path => ({ path: resolve(path), name: basename(path), mimeType: '' }));
  try {
    const letter = await loadLetter(files, { reader, files: nodeFiles });
    const { drafts, notices } = await extractDrafts(letter, {
      today: job.today,
      locale: job.locale,
      sentDateOverride: null,
      children: job.children.map(child => ({
        id: child.name,
        name: child.name,
        schoolName: child.school ?? null,
        yearGroup: child.yearGroup ?? null,
        className: child.className ?? null,
      })),
    });
    return {
      blocks: letter.document.blocks,
      drafts: drafts.map(toDraftRecord),
      notices: notices.map(describeNotice),
      error: null,
    };
  } catch (error) {
    if (!isUnreadableFileError(error)) {
      throw error;
    }
    return {
      blocks: [],
      drafts: [],
      notices: [],
      error: `This file couldn't be read: ${CAUSES[error.reason]}`,
    };
  }
}

/** `instanceof` fails here: tsx loads the class separately for ESM and CommonJS. */
function isUnreadableFileError(error: unknown): error is UnreadableFileError {
  return error instanceof Error && error.name === 'UnreadableFileError';
}

function toDraftRecord(draft: Draft) {
  const rule = draft.recurrence?.rule;
  return {
    title: draft.title,
    kind: draft.kind,
    date: draft.dueDate,
    endDate: draft.endDate,
    time: draft.dueTime,
    children: draft.childIds,
    amount: draft.amount && draft.amount.minorUnits / 100,
    currency: draft.amount?.currency ?? null,
    repeat: rule
      ? {
          [rule.frequency]:
            rule.frequency === 'monthly' ? rule.monthDay : rule.weekday,
        }
      : null,
    repeatEndDate: draft.recurrence?.endDate ?? null,
    notes: draft.notes,
    checked: draft.confidence >= MIN_CHECKED_CONFIDENCE,
    confidence: draft.confidence,
    sourceLine: draft.sourceLine,
    warnings: draft.warnings.map(warning => warning.type),
  };
}

function describeNotice(notice: ReadingNotice): string {
  switch (notice.type) {
    case 'pagesOmitted':
      return `Only the first ${notice.readCount} of ${notice.totalCount} pages were read`;
    case 'draftsOmitted':
      return `Only the likeliest ${notice.keptCount} of ${notice.totalCount} drafts were kept`;
    case 'fileOmitted':
      return `"${notice.fileName}" was left out: ${CAUSES[notice.reason]}`;
  }
}
