import type { IsoDate } from '../../types/dates';
import type { Child } from '../../types/family';
import type { Series, SeriesVersion } from '../../types/records';
import {
  getEarliestDate,
  getLatestDate,
  MAX_DATE,
} from '../../utils/dateOrder';
import { addDaysToDate } from '../../utils/dates';
import { isDeepEqual } from '../../utils/equality';

type ChildSchool = Pick<Child, 'id' | 'schoolId'>;

export function getSchoolId(
  children: readonly ChildSchool[],
  childId: string,
): string | null {
  return children.find(child => child.id === childId)?.schoolId ?? null;
}

/**
 * Returns the version that applies from `date` on. For a past date that is the
 * current version, which is the one that "this and future" would replace.
 */
export function getCurrentVersion(
  series: Series,
  date: IsoDate,
): SeriesVersion {
  const fromDate = getLatestDate([date, series.materializedOn]);
  return series.versions.reduce((current, version) =>
    version.startDate <= fromDate ? version : current,
  );
}

/** Returns a date after which the series has no occurrence and no new version. */
export function getSeriesLastDate(series: Series): IsoDate {
  return getLatestDate([
    getCurrentVersion(series, MAX_DATE).recurrence.endDate ?? MAX_DATE,
    ...series.versions.slice(1).map(({ startDate }) => startDate),
  ]);
}

/** Returns a date before which both lists of versions give the same occurrences. */
export function getDivergenceDate(
  left: readonly SeriesVersion[],
  right: readonly SeriesVersion[],
): IsoDate {
  const changedVersions = [
    ...left.filter((version, index) => !isDeepEqual(version, right[index])),
    ...right.filter((version, index) => !isDeepEqual(version, left[index])),
  ];
  return getEarliestDate(changedVersions.map(({ startDate }) => startDate));
}

/** Adds `version` in place of those that start on or after its `startDate`. */
export function appendVersion(series: Series, version: SeriesVersion): Series {
  const earlierVersions = series.versions.filter(
    ({ startDate }) => startDate < version.startDate,
  );
  return { ...series, versions: [...earlierVersions, version] };
}

function endVersionBefore(
  version: SeriesVersion,
  date: IsoDate,
): SeriesVersion {
  const endDate = getEarliestDate([
    version.recurrence.endDate ?? MAX_DATE,
    addDaysToDate(date, -1),
  ]);
  return { ...version, recurrence: { ...version.recurrence, endDate } };
}

export function endSeriesBefore(series: Series, date: IsoDate): Series {
  return {
    ...series,
    versions: series.versions
      .filter((version, index) => index === 0 || version.startDate < date)
      .map(version => endVersionBefore(version, date)),
  };
}

/** Removes a child's versions without extending the others over their dates. */
export function removeChildVersions(series: Series, childId: string): Series {
  const versions = series.versions.flatMap((version, index) => {
    const nextVersion = series.versions[index + 1];
    if (version.template.childId === childId) {
      return [];
    }
    return nextVersion?.template.childId === childId
      ? endVersionBefore(version, nextVersion.startDate)
      : version;
  });
  return { ...series, versions };
}

/** Applies each child's current school from `today`. Past dates keep theirs. */
export function applyCurrentSchools(
  series: Series,
  children: readonly ChildSchool[],
  today: IsoDate,
): Series {
  const versions = series.versions.flatMap((version, index) => {
    const schoolId = getSchoolId(children, version.template.childId);
    const replacedOn = series.versions[index + 1]?.startDate ?? MAX_DATE;
    const hasEnded =
      replacedOn <= today || (version.recurrence.endDate ?? MAX_DATE) < today;
    if (schoolId === version.schoolId || hasEnded) {
      return version;
    }
    return version.startDate < today
      ? [version, { ...version, schoolId, startDate: today }]
      : { ...version, schoolId };
  });
  return { ...series, versions };
}
