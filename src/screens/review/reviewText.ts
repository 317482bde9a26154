import { MAX_IMPORT_MEGABYTES } from '../../constants/limits';
import { i18n } from '../../i18n';
import { formatList } from '../../i18n/format';
import type { ShareFailure } from '../../store/imports/readShare';
import type { Child } from '../../types/family';
import type { ReadingNotice } from '../../types/reading';
import type {
  InvalidField,
  ReviewWarning,
  ScheduleUpdate,
} from '../../types/review';

export function describeFailure(reason: ShareFailure): string {
  return i18n.t(`review.unreadable.${reason}`, {
    megabytes: MAX_IMPORT_MEGABYTES,
  });
}

export function describeNotice(notice: ReadingNotice): string {
  switch (notice.type) {
    case 'pagesOmitted':
      return i18n.t('review.notices.pagesOmitted', { ...notice });
    case 'draftsOmitted':
      return i18n.t('review.notices.draftsOmitted', { ...notice });
    case 'fileOmitted':
      return i18n.t('review.notices.fileOmitted', {
        name: notice.fileName || i18n.t('inbox.names.photo', { count: 1 }),
        cause: describeFailure(notice.reason),
      });
  }
}

export function describeWarning(
  warning: ReviewWarning,
  children: readonly Child[],
): string {
  switch (warning.type) {
    case 'duplicate': {
      const listed = children.filter(({ id }) => warning.childIds.includes(id));
      const names = formatList(listed.map(child => child.name));
      return i18n.t('review.warnings.duplicate', { names });
    }
    case 'unsupportedValue':
      return i18n.t(`review.warnings.unsupportedValue.${warning.field}`);
    default:
      return i18n.t(`review.warnings.${warning.type}`);
  }
}

/** Returns "a child and a date". */
export function formatInvalidFields(fields: readonly InvalidField[]): string {
  return formatList(
    [...new Set(fields)].map(field => i18n.t(`review.invalid.${field}`)),
  );
}

/** Returns the distinct titles of the updated items, quoted. */
export function formatUpdatedTitles(
  updates: readonly ScheduleUpdate[],
): string {
  const titles = new Set(updates.map(({ item }) => item.title));
  return formatList(
    [...titles].map(title => i18n.t('review.changes.quotedTitle', { title })),
  );
}
