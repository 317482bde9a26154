import {
  isomorphicDecode,
  legacyHookDecode,
} from '@exodus/bytes/encoding-lite.js';
import type { FileFormat } from '../../types/reading';
import { UnreadableFileError } from '../errors';

/** How much of the start of a file `detectFormat` needs. */
export const DETECTION_BYTES = 16 * 1024;

/** JPEG, PNG, GIF, TIFF, WebP, and HEIF or AVIF. */
const IMAGE_SIGNATURE =
  /^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|II\*\0|MM\0\*|RIFF[^]{4}WEBP|[^]{4}ftyp(?:hei[cx]|mif1|msf1|avif))/;
const PDF_SIGNATURE = /^(?:[^]{0,1024}[\r\n]|\xef\xbb\xbf)?%PDF-\d/;
const ZIP_SIGNATURE = 'PK\x03\x04';

/** Office wraps a password-protected file in a compound file with this stream. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const ENCRYPTED_STREAM_PREFIX = [...'Encrypt'].join('\0');

const OTHER_TEXT_FORMAT = /^(?:\{\\rtf|BEGIN:V|%!PS|<\?xml|<svg)/;
const HTML_START =
  /^(?:<\?xml[^>]*>\s*)?<(?:!doctype html|!--|(?:html|head|body|meta|title|style|div|span|table|section|article|main|ul|h[1-6]|p)[\s>])/i;

/** Headers that mail software writes and that nobody pastes. */
const TRANSPORT_HEADER =
  /^(?:mime-version|content-type|content-transfer-encoding|received|message-id|return-path|delivered-to):/im;

/** Detects a file's format from `prefix`, its first `DETECTION_BYTES` bytes. */
export function detectFormat(prefix: Uint8Array): FileFormat {
  const bytes = isomorphicDecode(prefix);
  if (IMAGE_SIGNATURE.test(bytes)) {
    return 'image';
  }
  if (bytes.startsWith(ZIP_SIGNATURE)) {
    return 'word';
  }
  if (bytes.startsWith(COMPOUND_FILE_SIGNATURE)) {
    throw new UnreadableFileError(
      bytes.includes(ENCRYPTED_STREAM_PREFIX) ? 'locked' : 'unknownFormat',
    );
  }
  const text = legacyHookDecode(prefix).trimStart();
  if (isMimeMessage(text)) {
    return 'email';
  }
  if (PDF_SIGNATURE.test(bytes)) {
    return 'pdf';
  }
  if (HTML_START.test(text)) {
    return 'html';
  }
  if (text.includes('\0') || OTHER_TEXT_FORMAT.test(text)) {
    throw new UnreadableFileError('unknownFormat');
  }
  return 'text';
}

function isMimeMessage(text: string): boolean {
  const [headerBlock = ''] = text.split(/\r?\n\r?\n/, 1);
  return /^(?:[\w-]+:|From )/.test(text) && TRANSPORT_HEADER.test(headerBlock);
}
