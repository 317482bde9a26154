import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { getAccessStatus, isReadOnlyStatus } from '../../src/planner/access';
import {
  LIFETIME_PURCHASE,
  REFUSED_PURCHASE,
} from '../../src/services/purchaseVerifier';

// The introduction spans the start of British Summer Time.
const FIRST_LAUNCH_AT = '2027-03-26T09:00:00.000Z';

function getInstant(dayOffset) {
  return new Date(
    Date.parse(FIRST_LAUNCH_AT) + dayOffset * millisecondsInDay,
  ).toISOString();
}

function getStatusAt(dayOffset, record = {}) {
  return getAccessStatus(
    {
      entitlement: null,
      failedAt: null,
      hasIntroductionEnded: false,
      ...record,
    },
    FIRST_LAUNCH_AT,
    new Date(getInstant(dayOffset)),
  );
}

describe('the introduction', () => {
  test.each([
    [0, 'introduction'],
    [2.999, 'introduction'],
    [3, 'introductionEnded'],
  ])('at day %d has the status %s', (dayOffset, expected) => {
    expect(getStatusAt(dayOffset)).toBe(expected);
  });

  test('does not resume when the clock is set back', () => {
    expect(getStatusAt(1, { hasIntroductionEnded: true })).toBe(
      'introductionEnded',
    );
  });

  test('survives a small backward clock correction', () => {
    expect(getStatusAt(-0.5)).toBe('introduction');
  });

  test('is not extended by a first launch with the clock a year ahead', () => {
    expect(getStatusAt(-365)).toBe('introductionEnded');
  });

  test('continues after a refused receipt', () => {
    const entitlement = { ...REFUSED_PURCHASE, checkedAt: getInstant(1) };
    expect(getStatusAt(2, { entitlement })).toBe('introduction');
  });
});

describe('an entitlement verified on day 10', () => {
  const entitlement = { ...LIFETIME_PURCHASE, checkedAt: getInstant(10) };

  test.each([
    [16.999, 'lifetime'],
    [17, 'unverified'],
  ])(
    'after a failed refresh on day %d has the status %s',
    (dayOffset, expected) => {
      expect(
        getStatusAt(dayOffset, {
          entitlement,
          failedAt: getInstant(dayOffset),
        }),
      ).toBe(expected);
    },
  );

  test('is honoured when stale until a refresh of the stale cache fails', () => {
    expect(getStatusAt(30, { entitlement, failedAt: getInstant(11) })).toBe(
      'lifetime',
    );
  });

  test('is honoured offline across a weekly renewal', () => {
    const weekly = {
      ...entitlement,
      productType: 'weekly',
      expiresAt: getInstant(11),
    };
    expect(
      getStatusAt(15, { entitlement: weekly, failedAt: getInstant(15) }),
    ).toBe('weekly');
  });
});

test('offline access never reaches 7 days from the last verification', () => {
  const dayOffsets = fc.integer({ min: -30, max: 30 });
  fc.assert(
    fc.property(dayOffsets, dayOffsets, (checkedOffset, nowOffset) => {
      const status = getStatusAt(nowOffset, {
        entitlement: {
          ...LIFETIME_PURCHASE,
          checkedAt: getInstant(checkedOffset),
        },
        failedAt: getInstant(nowOffset),
        hasIntroductionEnded: true,
      });
      expect(isReadOnlyStatus(status)).toBe(
        Math.abs(nowOffset - checkedOffset) >= 7,
      );
    }),
    { seed: 1 },
  );
});
