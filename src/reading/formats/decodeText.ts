import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { UnreadableFileError } from '../errors';

/** Invalid bytes are an error: replacing them would silently drop a "£". */
export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? encoding, {
      fatal: true,
    }).decode(bytes);
  } catch {
    throw new UnreadableFileError('unknownEncoding');
  }
}
