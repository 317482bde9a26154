const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'Europe/London';

/**
 * Exposes `setProcessTimeZone` to tests. Inside Jest's sandbox `process.env` is
 * a copy, so assigning `TZ` there has no effect on `Date`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone = DEFAULT_TIME_ZONE) => {
      process.env.TZ = timeZone;
    };
    this.global.setProcessTimeZone();
  }
};
