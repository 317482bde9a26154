import type { DraftWarning } from '../../types/drafts';
import type {
  DraftFields,
  InvalidField,
  ReviewDraft,
  ReviewEntry,
  ReviewWarning,
} from '../../types/review';
import { itemFieldSchemas } from '../validation';

const FIELD_BY_MODEL_FIELD = {
  title: 'title',
  date: 'dueDate',
  amount: 'amount',
  child: 'childIds',
} as const;

function getWarningField(warning: DraftWarning): keyof DraftFields {
  switch (warning.type) {
    case 'weekdayMismatch':
    case 'ambiguousDate':
    case 'pastDate':
      return 'dueDate';
    case 'otherAudience':
      return 'childIds';
    case 'unclearRequest':
      return 'title';
    case 'unsupportedValue':
      return FIELD_BY_MODEL_FIELD[warning.field];
  }
}

/** Omits the warnings about fields that the user has set. */
export function listUnresolvedWarnings(
  warnings: readonly DraftWarning[],
  editedFields: Partial<DraftFields>,
): DraftWarning[] {
  return warnings.filter(
    warning => !(getWarningField(warning) in editedFields),
  );
}

export function listInvalidFields(draft: ReviewDraft): InvalidField[] {
  const fields: InvalidField[] = ['title', 'childIds', 'dueDate', 'amount'];
  return fields.filter(field =>
    field === 'childIds'
      ? draft.childIds.length === 0
      : !itemFieldSchemas[field].safeParse(draft[field]).success,
  );
}

export function hasWarning(
  { warnings }: Pick<ReviewEntry, 'warnings'>,
  type: ReviewWarning['type'],
): boolean {
  return warnings.some(warning => warning.type === type);
}
