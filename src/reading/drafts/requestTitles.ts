import { tokenizeText } from '../mentions/tokenize';
import { collectTags } from '../mentions/tokens';
import { isClothing, isKit } from '../subjects/requests/kitPhrases';
import type { Action, RequestStatement } from '../subjects/types';
import { quoteClause } from './eventTitles';
import { getSentenceText } from './notes';
import { generateSubjectForms } from './subjectNames';
import { fillTemplate } from './templates';
import { sharesStem, uncapitalizePhrase } from './wording';

/** Lazy, so that a title is built only when those before it are too long. */
type Titles = Generator<string, void, void>;
type Template = Action | 'payFor' | 'dressAs' | 'placeOrder';

const MAX_TITLE_OBJECT_COUNT = 3;
/** Matches "club payment", but not "final payment". */
const PAYMENT_FOR_GOODS =
  /^(?!first|second|third|fourth|final|last|next|full|\d)(.+) payment$/i;
const MEASURE = /\d ?(?:k?g|ml|oz|tb?sp|cups?)\b/gi;
/** A subject of up to three plain words can modify a noun: "farm trip form". */
const COMPOUNDABLE_SUBJECT =
  /^(?!.* (?:to|of|the|and|at|in) )\S+(?: \S+){0,2}$/;

/** An object that has no subject of its own, unlike "options form". */
const PLAIN_OBJECT =
  /^(?:(?:e-)?consent |permission |reply |medical |health |final |\d\w\w )?\S+(?: \d)?$/i;

function describeAction(template: Template, object: string): string {
  return fillTemplate(`drafts.action.${template}`, { object });
}

function addSubject(title: string, subject: string): string {
  return sharesStem(title, subject)
    ? title
    : fillTemplate('drafts.forSubject', { title, subject });
}

function joinObjects(objects: string[]): string {
  const last = objects[objects.length - 1]!;
  return objects.length > 1
    ? fillTemplate('drafts.list', {
        head: objects.slice(0, -1).join(', '),
        last,
      })
    : last;
}

function describeObjects(
  { action, clause, objects, wornObjects = [] }: RequestStatement,
  objectCount: number,
): string {
  const carried = objects
    .filter(object => !wornObjects.includes(object))
    .map(uncapitalizePhrase);
  const worn = objects
    .filter(object => wornObjects.includes(object))
    .map(uncapitalizePhrase);
  const isCostume =
    worn[0] &&
    clause.tokens.some(
      ({ key, tags }) => tags.wearVerb && key.includes('dress'),
    ) &&
    !tokenizeText(worn[0]).some(isClothing);

  if (carried.length === 0) {
    return describeAction(
      isCostume ? 'dressAs' : 'wear',
      joinObjects(worn.slice(0, objectCount)),
    );
  }
  return worn[0] && objectCount > 1
    ? fillTemplate(
        isCostume ? 'drafts.dressUpAndBring' : 'drafts.wearAndBring',
        {
          worn: worn[0],
          carried: joinObjects(carried.slice(0, objectCount - 1)),
        },
      )
    : describeAction(
        action === 'wear' ? 'bring' : action,
        joinObjects(carried.slice(0, objectCount)),
      );
}

/** Drops words of the subject before objects, and objects before the whole subject. */
function* generateObjectTitles(
  request: RequestStatement,
  subjectName: string | null,
): Titles {
  const maxCount = Math.min(request.objects.length, MAX_TITLE_OBJECT_COUNT);
  // A title keeps one thing to wear and one to bring, even if its subject must go.
  const wornCount = request.wornObjects?.length ?? 0;
  const minCount = wornCount > 0 && wornCount < request.objects.length ? 2 : 1;
  for (let count = maxCount; count >= minCount; count--) {
    for (const subject of generateSubjectForms(subjectName)) {
      yield addSubject(describeObjects(request, count), subject);
    }
  }
  for (let count = maxCount; count >= 1; count--) {
    yield describeObjects(request, count);
  }
}

function* generateCompoundTitles(
  template: Template,
  object: string,
  subjectName: string | null,
): Titles {
  for (const subject of generateSubjectForms(subjectName)) {
    yield COMPOUNDABLE_SUBJECT.test(subject) &&
    PLAIN_OBJECT.test(object) &&
    !sharesStem(object, subject)
      ? describeAction(template, `${subject} ${object}`)
      : addSubject(describeAction(template, object), subject);
  }
  yield describeAction(template, object);
}

/** Names one payment of "the remainder, in three instalments". */
function namePayment({ clause }: RequestStatement, object: string): string {
  if (
    clause.dates.length > 1 &&
    (clause.tags.instalmentNoun || object.endsWith('payments'))
  ) {
    return fillTemplate('drafts.instalment');
  }
  return /^remain/i.test(object)
    ? fillTemplate('drafts.balance')
    : object.replace(PAYMENT_FOR_GOODS, '$1');
}

function* generatePaymentTitles(
  object: string,
  subjectName: string | null,
): Titles {
  const tokens = tokenizeText(object);
  const { moneyNoun, instalmentNoun, ticketNoun } = collectTags(tokens);

  if (
    instalmentNoun ||
    ticketNoun ||
    (moneyNoun && tokens.length === 1 && !object.includes(' '))
  ) {
    yield* generateCompoundTitles(
      ticketNoun ? 'payFor' : 'pay',
      object,
      subjectName,
    );
    return;
  }
  const isSubjectFuller =
    subjectName &&
    subjectName.length > object.length &&
    (sharesStem(object, subjectName) ||
      (!moneyNoun &&
        (!tokens.some(isKit) || /^(?:book|gift|item)s$/.test(object))));
  if (isSubjectFuller) {
    for (const subject of generateSubjectForms(subjectName)) {
      yield describeAction('payFor', subject);
    }
  }
  yield describeAction(moneyNoun ? 'pay' : 'payFor', object);
}

/** A title that named only the first of a recipe's ingredients would mislead. */
function listsIngredients({ clause, listEntries }: RequestStatement): boolean {
  const text = [getSentenceText(clause), ...listEntries].join(' ');
  return (text.match(MEASURE)?.length ?? 0) > 1;
}

/** Yields the titles that `request` could have, most informative first. */
export function* generateRequestTitles(
  request: RequestStatement,
  subjectName: string | null,
): Titles {
  const { action, kind, clause } = request;
  const object = request.objects[0] && uncapitalizePhrase(request.objects[0]);
  const describeAlone = () => fillTemplate(`drafts.withoutObject.${action}`);
  const isSubjectEnough =
    action === 'register' ||
    action === 'reply' ||
    (action === 'book' &&
      (clause.tags.bookingNoun || /^places?$/.test(object ?? '')));
  if (action === 'meetDeadline') {
    yield describeAction(action, uncapitalizePhrase(quoteClause(clause)));
  } else if (kind === 'kit' && listsIngredients(request)) {
    const objects = [fillTemplate('drafts.ingredients')];
    yield* generateObjectTitles(
      { ...request, action: 'bring', objects },
      subjectName,
    );
  } else if (
    action === 'consent' ||
    (!object && (kind === 'kit' || action === 'return'))
  ) {
    const subjects =
      object && !subjectName ? [object] : generateSubjectForms(subjectName);
    for (const subject of subjects) {
      yield addSubject(describeAlone(), subject);
    }
    yield describeAlone();
  } else if (!object || (isSubjectEnough && subjectName)) {
    for (const subject of generateSubjectForms(subjectName)) {
      const isPurpose =
        action === 'pay' &&
        !tokenizeText(subject).every(({ tags }) => tags.moneyNoun);
      yield describeAction(isPurpose ? 'payFor' : action, subject);
    }
    yield describeAlone();
  } else if (action === 'order' && request.trigger.key.endsWith('s')) {
    yield describeAction('placeOrder', object);
  } else if (kind === 'money') {
    yield* generatePaymentTitles(namePayment(request, object), subjectName);
  } else if (
    kind === 'form' &&
    (action === 'return' || action === 'complete')
  ) {
    yield* generateCompoundTitles(action, object, subjectName);
  } else {
    yield* generateObjectTitles(request, subjectName);
  }
}
