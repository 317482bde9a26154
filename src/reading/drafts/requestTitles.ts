import { tokenizeText } from '../mentions/tokenize';
import { collectTags } from '../mentions/tokens';
import { isClothing, isKit } from '../subjects/requests/kitPhrases';
import type { Action, RequestStatement } from '../subjects/types';
import { quoteClause } from './eventTitles';
import { getSentenceText } from './notes';
import { listSubjectForms } from './subjectNames';
import { fillTemplate } from './templates';
import { sharesStem, uncapitalizePhrase } from './wording';

/** Builds a title only when the more informative ones before it are too long. */
type TitleBuilder = () => string;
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
function listObjectTitles(
  request: RequestStatement,
  subjects: string[],
): TitleBuilder[] {
  const titles = request.objects
    .slice(0, MAX_TITLE_OBJECT_COUNT)
    .map((_, index) => describeObjects(request, index + 1))
    .reverse();
  // A title keeps one thing to wear and one to bring, even if its subject must go.
  const wornCount = request.wornObjects?.length ?? 0;
  const isMixed = wornCount > 0 && wornCount < request.objects.length;
  return [
    ...(isMixed ? titles.slice(0, -1) : titles).flatMap(title =>
      subjects.map(subject => () => addSubject(title, subject)),
    ),
    ...titles.map(title => () => title),
  ];
}

function listCompoundTitles(
  template: Template,
  object: string,
  subjects: string[],
): TitleBuilder[] {
  const combineWithSubject = (subject: string) => () =>
    COMPOUNDABLE_SUBJECT.test(subject) &&
    PLAIN_OBJECT.test(object) &&
    !sharesStem(object, subject)
      ? describeAction(template, `${subject} ${object}`)
      : addSubject(describeAction(template, object), subject);
  return [
    ...subjects.map(combineWithSubject),
    () => describeAction(template, object),
  ];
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

function listPaymentTitles(object: string, subjects: string[]): TitleBuilder[] {
  const tokens = tokenizeText(object);
  const { moneyNoun, instalmentNoun, ticketNoun } = collectTags(tokens);

  if (
    instalmentNoun ||
    ticketNoun ||
    (moneyNoun && tokens.length === 1 && !object.includes(' '))
  ) {
    return listCompoundTitles(ticketNoun ? 'payFor' : 'pay', object, subjects);
  }
  const isSubjectFuller =
    subjects[0] &&
    subjects[0].length > object.length &&
    (sharesStem(object, subjects[0]) ||
      (!moneyNoun &&
        (!tokens.some(isKit) || /^(?:book|gift|item)s$/.test(object))));
  return [
    ...(isSubjectFuller ? subjects : []).map(
      subject => () => describeAction('payFor', subject),
    ),
    () => describeAction(moneyNoun ? 'pay' : 'payFor', object),
  ];
}

/** A title that named only the first of a recipe's ingredients would mislead. */
function listsIngredients({ clause, listEntries }: RequestStatement): boolean {
  const text = [getSentenceText(clause), ...listEntries].join(' ');
  return (text.match(MEASURE)?.length ?? 0) > 1;
}

/** Returns the titles that `request` could have, most informative first. */
export function listRequestTitles(
  request: RequestStatement,
  subjectName: string | null,
): TitleBuilder[] {
  const { action, kind, clause } = request;
  const object = request.objects[0] && uncapitalizePhrase(request.objects[0]);
  const subjects = subjectName ? listSubjectForms(subjectName) : [];
  const describeAlone = () => fillTemplate(`drafts.withoutObject.${action}`);
  if (action === 'meetDeadline') {
    return [
      () => describeAction(action, uncapitalizePhrase(quoteClause(clause))),
    ];
  }
  if (kind === 'kit' && listsIngredients(request)) {
    const objects = [fillTemplate('drafts.ingredients')];
    return listObjectTitles({ ...request, action: 'bring', objects }, subjects);
  }
  if (
    action === 'consent' ||
    (!object && (kind === 'kit' || action === 'return'))
  ) {
    return [
      ...(object && !subjectName ? [object] : subjects).map(
        subject => () => addSubject(describeAlone(), subject),
      ),
      describeAlone,
    ];
  }
  const isSubjectEnough =
    action === 'register' ||
    action === 'reply' ||
    (action === 'book' &&
      (clause.tags.bookingNoun || /^places?$/.test(object ?? '')));
  if (!object || (isSubjectEnough && subjectName)) {
    return [
      ...subjects.map(
        subject => () =>
          describeAction(
            action === 'pay' &&
              !tokenizeText(subject).every(({ tags }) => tags.moneyNoun)
              ? 'payFor'
              : action,
            subject,
          ),
      ),
      describeAlone,
    ];
  }
  if (action === 'order' && request.trigger.key.endsWith('s')) {
    return [() => describeAction('placeOrder', object)];
  }
  if (kind === 'money') {
    return listPaymentTitles(namePayment(request, object), subjects);
  }
  return kind === 'form' && (action === 'return' || action === 'complete')
    ? listCompoundTitles(action, object, subjects)
    : listObjectTitles(request, subjects);
}
