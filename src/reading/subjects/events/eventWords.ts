import { isContentWord } from '../../mentions/tokens';
import type { Token } from '../../mentions/types';

export function isEventWord({ tags }: Token): boolean {
  return Boolean(
    tags.eventNoun ||
      tags.outingNoun ||
      tags.routineNoun ||
      tags.sportLessonNoun,
  );
}

export function isNameWord(token: Token): boolean {
  const { detailLabel, number, closed, periodNoun, salutation } = token.tags;
  return (
    isContentWord(token) &&
    !detailLabel &&
    !number &&
    !closed &&
    !salutation &&
    !periodNoun &&
    token.key !== 'school'
  );
}
