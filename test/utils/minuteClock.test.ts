import { createMinuteClock } from '../../src/services/minuteClock';

const clock = createMinuteClock(() => new Date());

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T23:59:45Z') }));
afterEach(() => jest.useRealTimers());

it('notifies at each minute boundary', () => {
  const instants = [];
  clock.subscribe(() => instants.push(clock.now().toISOString()));
  jest.advanceTimersByTime(80_000);
  expect(instants).toEqual([
    '2027-01-11T00:00:00.000Z',
    '2027-01-11T00:01:00.000Z',
  ]);
});

it('leaves no timer after unsubscribing', () => {
  const unsubscribe = clock.subscribe(() => {});
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});
