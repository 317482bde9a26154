const TIME_ZONES = ['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'];

/** Declares the tests in `defineTests` once for each time zone. */
export function describeEachTimeZone(defineTests) {
  describe.each(TIME_ZONES)('in %s', timeZone => {
    beforeAll(() => globalThis.setProcessTimeZone(timeZone));
    afterAll(() => globalThis.setProcessTimeZone());
    defineTests(timeZone);
  });
}
