const PhoneEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Gives each test file a `backend`, loaded outside Jest's sandbox, which has no working network. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    const { createBackend } = await import("./backend.mjs");
    this.backend = this.global.backend = createBackend();
  }

  async teardown() {
    await this.backend?.dispose();
    await super.teardown();
  }
};
