const Sequencer = require('@jest/test-sequencer').default;

const APP_TEST_PATTERN = /[\\/]screens[\\/]/;
const ENTRY_POINT_TEST_PATTERN = /entryPoint\.test/;

function getPriority({ path }) {
  return Number(ENTRY_POINT_TEST_PATTERN.test(path)) - Number(APP_TEST_PATTERN.test(path));
}

/**
 * With a cold cache, workers that load the whole app at the same time each transform all of it. So
 * the entry point's test runs first to fill the cache, and the screens' tests run last.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => getPriority(b) - getPriority(a));
  }
};
