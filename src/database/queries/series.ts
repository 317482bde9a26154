import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { getSeriesLastDate } from '../../planner/recurrence/versions';
import type { IsoDate } from '../../types/dates';
import type { Series } from '../../types/records';
import { groupBy } from '../../utils/collections';
import { executeInChunks } from '../chunks';
import { toSeriesVersion, toVersionRow } from '../rows';
import type { Database, SeriesRow, Tables } from '../schema';

async function attachVersions(
  database: Database,
  seriesRows: SeriesRow[],
): Promise<Series[]> {
  const versionRows = await executeInChunks(
    seriesRows.map(row => row.id),
    seriesIds =>
      database
        .selectFrom('seriesVersions')
        .selectAll()
        .where('seriesId', 'in', seriesIds)
        .orderBy('startDate'),
  );
  const rowsBySeriesId = groupBy(versionRows, row => row.seriesId);
  return seriesRows.map(({ lastDate, ...series }) => ({
    ...series,
    versions: (rowsBySeriesId.get(series.id) ?? []).map(toSeriesVersion),
  }));
}

async function listSeriesWhere(
  database: Database,
  condition: ExpressionOrFactory<Tables, 'series', SqlBool>,
): Promise<Series[]> {
  return attachVersions(
    database,
    await database.selectFrom('series').selectAll().where(condition).execute(),
  );
}

export async function listSeriesByIds(
  database: Database,
  seriesIds: readonly string[],
): Promise<Series[]> {
  const rows = await executeInChunks([...new Set(seriesIds)], chunk =>
    database.selectFrom('series').selectAll().where('id', 'in', chunk),
  );
  return attachVersions(database, rows);
}

/** Returns the series that may have occurrences with no row. */
export function listActiveSeries(database: Database): Promise<Series[]> {
  return listSeriesWhere(database, eb =>
    eb('lastDate', '>=', eb.ref('materializedOn')),
  );
}

/** Returns the series whose stored occurrences may be wrong for `today`. */
export function listStaleSeries(
  database: Database,
  today: IsoDate,
): Promise<Series[]> {
  return listSeriesWhere(database, eb =>
    eb('materializedOn', '!=', today).and(
      eb('lastDate', '>=', eb.ref('materializedOn')).or(
        'lastDate',
        '>=',
        today,
      ),
    ),
  );
}

/** Returns the series in which any version has `value` in `column`. */
export function listSeriesByVersionColumn(
  database: Database,
  column: 'childId' | 'schoolId',
  value: string,
): Promise<Series[]> {
  return listSeriesWhere(database, eb =>
    eb(
      'id',
      'in',
      eb
        .selectFrom('seriesVersions')
        .select('seriesId')
        .where(column, '=', value),
    ),
  );
}

export async function upsertSeries(
  database: Database,
  series: Series,
): Promise<void> {
  const { versions, ...columns } = series;
  const lastDate = getSeriesLastDate(series);
  await database
    .insertInto('series')
    .values({ ...columns, lastDate })
    .onConflict(conflict => conflict.column('id').doUpdateSet({ lastDate }))
    .execute();
  await database
    .deleteFrom('seriesVersions')
    .where('seriesId', '=', series.id)
    .execute();
  await executeInChunks(versions, chunk =>
    database
      .insertInto('seriesVersions')
      .values(chunk.map(version => toVersionRow(series.id, version))),
  );
}

/** Also deletes the series' versions and items. */
export async function deleteSeries(
  database: Database,
  seriesId: string,
): Promise<void> {
  await database.deleteFrom('series').where('id', '=', seriesId).execute();
}

export async function setSeriesMaterializedOn(
  database: Database,
  seriesIds: readonly string[],
  materializedOn: IsoDate,
): Promise<void> {
  await executeInChunks(seriesIds, chunk =>
    database
      .updateTable('series')
      .set({ materializedOn })
      .where('id', 'in', chunk),
  );
}
