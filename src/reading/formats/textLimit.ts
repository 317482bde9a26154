import { MAX_IMPORT_CHARACTERS } from '../../constants/limits';
import { UnreadableFileError } from '../errors';

export function checkTextLength(characterCount: number): void {
  if (characterCount > MAX_IMPORT_CHARACTERS) {
    throw new UnreadableFileError('tooMuchText');
  }
}
