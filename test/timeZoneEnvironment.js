const { testEnvironment: presetEnvironmentPath } = require('jest-expo/ios/jest-preset');

const PresetEnvironment = require(presetEnvironmentPath);

/**
 * Adds the global `setTimeZone(ianaName)`. A test's `process.env` is a copy, so only code outside
 * the sandbox can change the time zone. Select it with an `@jest-environment` docblock.
 */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (ianaName) => {
      process.env.TZ = ianaName;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
