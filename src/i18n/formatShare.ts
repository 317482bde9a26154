import type { IncomingShare } from '../services/incomingShares';
import { i18n } from '.';

/** Returns the sender's file name, or a description such as "2 photos". */
export function formatShareName({ files }: IncomingShare): string {
  const name = files[0]?.name.trim();
  const mimeType = files[0]?.mimeType ?? '';
  if (mimeType.startsWith('image/') && (!name || files.length > 1)) {
    return i18n.t('inbox.names.photo', { count: files.length });
  }
  if (!name) {
    return i18n.t(
      mimeType === 'text/plain' ? 'inbox.names.text' : 'inbox.names.letter',
    );
  }
  return files.length > 1
    ? i18n.t('inbox.names.withOthers', { name, count: files.length - 1 })
    : name;
}

/** Adds `subject` to an unnamed share, so that past imports can be told apart. */
export function formatImportName(
  share: IncomingShare,
  subject: string | undefined,
): string {
  const name = formatShareName(share);
  return subject && share.files.every(file => file.name === '')
    ? i18n.t('inbox.names.withSubject', { name, subject })
    : name;
}
