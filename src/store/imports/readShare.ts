import { hashLetter } from '../../planner/review/sourceKeys';
import { UnreadableFileError } from '../../reading/errors';
import type { IncomingShare } from '../../services/incomingShares';
import type { ReadingContext } from '../../types/drafts';
import type {
  LoadedLetter,
  ReadingOptions,
  ReadingResult,
  UnreadableReason,
} from '../../types/reading';
import { isDeepEqual } from '../../utils/equality';
import type { CoreContext } from '../feature';
import type { AppState } from '../state';
import type { ShareQueue } from './shareQueue';

const MAX_INTERRUPTION_COUNT = 2;

export type ShareFailure = UnreadableReason | 'copyFailed' | 'crashed';

export interface ReadShareOptions extends ReadingOptions {
  /** Aborts only the language model, so that the rules' drafts are returned. */
  modelSignal?: AbortSignal;
}

/** The parts of a `ReadingContext` that can change during a review. */
type GuessInput = Pick<AppState, 'children' | 'schools'> &
  Pick<ReadingContext, 'sentDateOverride'>;

export interface ShareReading {
  status: 'read';
  share: IncomingShare;
  letter: LoadedLetter;
  letterHash: string;
  initialResult: ReadingResult;
  guessDrafts(input: GuessInput): Promise<ReadingResult>;
}

export type ReadShareResult =
  | ShareReading
  | { status: 'unreadable'; reason: ShareFailure };

function createReadingContext(
  { children, schools, sentDateOverride }: GuessInput,
  { store, services }: CoreContext,
): ReadingContext {
  return {
    today: store.getState().today,
    locale: services.locale,
    sentDateOverride,
    children: children.map(({ id, name, yearGroup, className, schoolId }) => {
      const school = schools.find(candidate => candidate.id === schoolId);
      return {
        id,
        name,
        yearGroup,
        className,
        schoolName: school?.name ?? null,
      };
    }),
  };
}

async function loadReading(
  context: CoreContext,
  share: IncomingShare,
  { signal, modelSignal, onProgress }: ReadShareOptions,
  isModelAllowed: boolean,
): Promise<ShareReading> {
  const { services, store } = context;
  const { loadLetter, queryModel, extractDrafts } = await import('./pipeline');
  const letter = await loadLetter(share.files, services, {
    signal,
    onProgress,
  });
  const modelItems = isModelAllowed
    ? await queryModel(letter, services.reader, {
        signal: modelSignal,
        onProgress,
      })
    : [];

  let latest:
    | { input: ReadingContext; result: Promise<ReadingResult> }
    | undefined;
  function guessDrafts(guessInput: GuessInput, guessSignal?: AbortSignal) {
    const input = createReadingContext(guessInput, context);
    if (!latest || !isDeepEqual(latest.input, input)) {
      latest = {
        input,
        result: extractDrafts(letter, input, modelItems, guessSignal),
      };
    }
    return latest.result;
  }
  // The first guess runs here, where a crash or an error is accounted for.
  const initialResult = await guessDrafts(
    { ...store.getState(), sentDateOverride: null },
    signal,
  );

  const letterHash = hashLetter(letter.document);
  return {
    status: 'read',
    share,
    letter,
    letterHash,
    initialResult,
    guessDrafts,
  };
}

/** Deletes an unreadable share. After a rejection the share is still waiting. */
export async function readShare(
  context: CoreContext,
  queue: ShareQueue,
  shareId: string,
  options: ReadShareOptions,
): Promise<ReadShareResult> {
  async function rejectShare(reason: ShareFailure): Promise<ReadShareResult> {
    await queue.deleteShare(shareId);
    return { status: 'unreadable', reason };
  }

  const share = queue.getShare(shareId);
  const interruptionCount = await queue.beginRead(shareId);
  try {
    if (share.failure || interruptionCount >= MAX_INTERRUPTION_COUNT) {
      return await rejectShare(share.failure ?? 'crashed');
    }
    return await loadReading(context, share, options, interruptionCount === 0);
  } catch (error) {
    if (error instanceof UnreadableFileError) {
      return await rejectShare(error.reason);
    }
    throw error;
  } finally {
    await queue.endRead(shareId);
  }
}
