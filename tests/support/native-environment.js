const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Exposes Node's fetch as `nodeFetch`: the preset replaces global fetch with a stub. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
