const { TestEnvironment } = require('jest-environment-node');

/** Lets a test change the time zone, which the sandbox's copy of `process.env` cannot do. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = 'UTC';
  }
};
