import { sql, type Migration } from 'kysely';

const TEMPLATE_COLUMNS = `
    childId text not null references children (id),
    title text not null,
    kind text not null,
    dueTime text,
    amountMinorUnits integer,
    currency text,
    notes text,
    assigneeId text references adults (id) on delete set null`;

const STATEMENTS = [
  `create table schools (
    id text primary key,
    name text not null
  ) strict`,

  `create table holidays (
    id text primary key,
    schoolId text not null references schools (id),
    name text not null,
    startDate text not null,
    endDate text not null
  ) strict`,

  `create table children (
    id text primary key,
    name text not null,
    schoolId text references schools (id),
    yearGroup text,
    className text,
    colour text not null,
    sortOrder integer not null,
    createdAt text not null
  ) strict`,

  `create table adults (
    id text primary key,
    name text not null,
    isSelf integer not null,
    createdAt text not null
  ) strict`,

  `create table imports (
    id text primary key,
    fileName text not null,
    mimeType text not null,
    receivedAt text not null,
    readerMode text not null,
    itemCount integer not null,
    updatedCount integer not null
  ) strict`,
  'create index importsByReceivedAt on imports (receivedAt, id)',

  `create table series (
    id text primary key,
    period text not null,
    lastDate text not null,
    materializedOn text not null,
    importId text references imports (id) on delete set null,
    sourceKey text,
    sourceSnippet text
  ) strict`,
  'create index seriesByLastDate on series (lastDate)',
  'create index seriesByImport on series (importId)',
  'create index seriesBySourceKey on series (sourceKey)',
  `create index seriesWithProjectedOccurrences on series (id)
    where lastDate >= materializedOn`,

  `create table seriesVersions (
    seriesId text not null references series (id) on delete cascade,
    startDate text not null,
    anchorDate text not null,
    frequency text not null,
    ruleDay integer not null,
    endDate text,
    isTermTimeOnly integer not null,
    schoolId text references schools (id),${TEMPLATE_COLUMNS},
    primary key (seriesId, startDate)
  ) strict`,

  `create table items (
    id text primary key,${TEMPLATE_COLUMNS},
    dueDate text not null,
    endDate text,
    status text not null,
    doneAt text,
    seriesId text references series (id) on delete cascade,
    occurrenceDate text,
    isModified integer not null,
    importId text references imports (id) on delete set null,
    sourceKey text,
    sourceSnippet text,
    createdAt text not null,
    updatedAt text not null
  ) strict`,
  'create index itemsByStatusAndDueDate on items (status, dueDate)',
  'create index itemsByEndDate on items (endDate) where endDate is not null',
  'create index itemsByOccurrence on items (seriesId, occurrenceDate)',
  'create index itemsByImport on items (importId)',
  'create index itemsBySourceKey on items (sourceKey)',

  `create table calendarEvents (
    token text primary key,
    content text,
    isPending integer not null,
    deviceEventId text,
    deviceDate text
  ) strict`,
  `create index pendingCalendarEvents on calendarEvents (token)
    where isPending = 1`,

  // itemId and seriesId are not foreign keys: a link outlives its item.
  `create table calendarLinks (
    itemId text primary key,
    seriesId text,
    eventToken text references calendarEvents (token) on delete set null,
    lastDate text not null,
    isExcluded integer not null,
    isStale integer not null
  ) strict`,
  'create index calendarLinksByLastDate on calendarLinks (lastDate)',
  'create index calendarLinksByEvent on calendarLinks (eventToken)',
  'create index staleCalendarLinks on calendarLinks (itemId) where isStale = 1',
  'create table calendarSeries (seriesId text primary key) strict',

  `create trigger markLinkStaleOnInsert after insert on items begin
    update calendarLinks set isStale = 1 where itemId = new.id;
  end`,
  `create trigger markLinkStaleOnUpdate after update on items begin
    update calendarLinks set isStale = 1 where itemId = new.id;
  end`,
  `create trigger markLinkStaleOnDelete after delete on items begin
    update calendarLinks set isStale = 1 where itemId = old.id;
  end`,
];

export const createTables: Migration = {
  async up(database) {
    for (const statement of STATEMENTS) {
      await sql.raw(statement).execute(database);
    }
  },
};
