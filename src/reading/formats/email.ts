import PostalMime, { type Attachment, type Email } from 'postal-mime';
import type { Checkpoint } from '../checkpoint';
import { UnreadableFileError } from '../errors';
import {
  createSubjectHeading,
  parseHeaderDate,
  type ParsedContent,
} from '../structure/emailHeaders';
import type { Fragment } from '../structure/fragments';
import { normalizeText } from '../structure/normalizeText';
import { parseHtml } from './html';
import { parsePlainText } from './plainText';

/** A file inside an email or a Word document. */
export interface EmbeddedFile {
  name: string;
  bytes: Uint8Array;
  /** A picture in the body. It raises no notice if it has no text. */
  isInline: boolean;
}

/** Smaller inline images are logos and signature icons. */
const MIN_INLINE_IMAGE_BYTES = 30 * 1024;

/** A message of 50 MB in base64 has about 700,000 lines. */
const MAX_LINES = 1_000_000;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

export async function parseEmail(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<{ content: ParsedContent; attachments: EmbeddedFile[] }> {
  const message = normalizeLineEnds(bytes);
  checkLineCount(message);
  const email = await PostalMime.parse(message, {
    forceRfc822Attachments: true,
  });
  const subject = normalizeText(email.subject ?? '');
  const dateHeader = email.headers.find(header => header.key === 'date');
  const body = await parseBody(email, checkpoint);
  return {
    content: {
      fragments: subject ? [createSubjectHeading(subject), ...body] : body,
      sentDate: parseHeaderDate(dateHeader?.value ?? ''),
      sender: email.from
        ? `${email.from.name} <${email.from.address ?? ''}>`.trim()
        : null,
    },
    attachments: email.attachments
      .map(toEmbeddedFile)
      .filter(
        file => !file.isInline || file.bytes.length >= MIN_INLINE_IMAGE_BYTES,
      ),
  };
}

/** postal-mime accepts CRLF and LF, but not CR alone. */
function normalizeLineEnds(bytes: Uint8Array): Uint8Array {
  return bytes.includes(LINE_FEED)
    ? bytes
    : bytes.map(byte => (byte === CARRIAGE_RETURN ? LINE_FEED : byte));
}

/** The parser's time depends on the line count, so this refuses before it starts. */
function checkLineCount(bytes: Uint8Array): void {
  let offset = -1;
  for (let lineCount = 0; lineCount <= MAX_LINES; lineCount += 1) {
    offset = bytes.indexOf(LINE_FEED, offset + 1);
    if (offset < 0) {
      return;
    }
  }
  throw new UnreadableFileError('tooMuchText');
}

/** Prefers the HTML part, which keeps headings and tables. */
async function parseBody(
  email: Email,
  checkpoint: Checkpoint,
): Promise<Fragment[]> {
  const fragments = await parseHtml(email.html ?? '', checkpoint);
  return fragments.length > 0
    ? fragments
    : (await parsePlainText(email.text ?? '', checkpoint)).fragments;
}

function toEmbeddedFile(attachment: Attachment): EmbeddedFile {
  return {
    name: attachment.filename ?? '',
    // `content` is a string only if `attachmentEncoding` is set.
    bytes: new Uint8Array(attachment.content as ArrayBuffer),
    isInline:
      attachment.mimeType.startsWith('image/') &&
      (attachment.related === true || attachment.disposition !== 'attachment'),
  };
}
