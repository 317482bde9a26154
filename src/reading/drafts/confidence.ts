import type { IsoDate } from '../../types/dates';
import type { Draft, DraftWarning } from '../../types/drafts';
import { isRolledOver } from '../mentions/dates/calendarDates';
import type { RequestStatement } from '../subjects/types';
import type { Candidate } from './candidates';

/** The lowest level that applies is used. See `MIN_CHECKED_CONFIDENCE`. */
const CONFIDENCE = {
  stated: 0.9,
  inheritedDate: 0.75,
  doubtfulDate: 0.6,
  undated: 0.55,
  unclear: 0.35,
  over: 0.3,
  otherAudience: 0.15,
};

/** Whether a request with no date is a task, and not standing advice or a price. */
function isExplicitRequest({
  clause,
  kind,
  action,
  trigger,
  event,
}: RequestStatement): boolean {
  const { tags, tokens } = clause;
  const isAsked =
    tags.obligation ||
    tags.need ||
    tags.deadline ||
    (trigger.tags.functionWord && tokens[0] === trigger) ||
    tokens[0]!.tags.deliverVerb ||
    tokens[0]!.tags.completeVerb ||
    tokens[0]!.tags.payVerb;
  if (tags.urgent) {
    return !tags.condition;
  }
  if (
    kind === 'kit' ||
    kind === 'other' ||
    action === 'reply' ||
    tags.standing
  ) {
    return false;
  }
  return Boolean(isAsked && (!tags.condition || event));
}

/** Returns a candidate's confidence, and the warnings that explain it. */
export function assessCandidate(
  { statement, dueDate, childIds, recurrence }: Candidate,
  today: IsoDate,
  hasChildren: boolean,
): Pick<Draft, 'confidence' | 'warnings'> {
  const warnings: DraftWarning[] = [];
  let confidence = CONFIDENCE.stated;
  const limitConfidence = (limit: number, warning?: DraftWarning) => {
    confidence = Math.min(confidence, limit);
    if (warning) {
      warnings.push(warning);
    }
  };
  const { date, kind } = statement;
  if (date?.warning && !recurrence) {
    const isLikelyOver = kind === 'event' && isRolledOver(date);
    limitConfidence(
      isLikelyOver ? CONFIDENCE.unclear : CONFIDENCE.doubtfulDate,
      date.warning,
    );
  }
  if (dueDate && !recurrence && (date?.endDate ?? dueDate) < today) {
    const isStillOwed =
      kind !== 'event' && !(kind === 'kit' && statement.isDateInherited);
    limitConfidence(isStillOwed ? CONFIDENCE.doubtfulDate : CONFIDENCE.over, {
      type: 'pastDate',
    });
  }
  if (kind === 'event') {
    if (statement.change?.type === 'cancelled') {
      limitConfidence(CONFIDENCE.over);
    }
  } else if (!dueDate || statement.isDateInherited) {
    limitConfidence(dueDate ? CONFIDENCE.inheritedDate : CONFIDENCE.undated);
  }
  if (
    !statement.isClear ||
    (kind !== 'event' && !dueDate && !isExplicitRequest(statement))
  ) {
    limitConfidence(CONFIDENCE.unclear, { type: 'unclearRequest' });
  }
  if (hasChildren && childIds.length === 0) {
    limitConfidence(CONFIDENCE.otherAudience, { type: 'otherAudience' });
  }
  return { confidence, warnings };
}
