import { createPhoneClock } from '../../src/services/phone/clock';

test("resets Hermes' time zone cache at each reading", () => {
  const resetCache = jest.fn();
  const clock = createPhoneClock({ resetCache });

  clock.now();
  clock.now();

  expect(resetCache).toHaveBeenCalledTimes(2);
});
