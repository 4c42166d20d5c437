import Sequencer from '@jest/test-sequencer';

/** The app is compiled once for each platform. Starting on both at once spares a cold run from doing one twice. */
export default class BothPlatformsFirst extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const android = sorted.find(({ context }) => context.config.displayName.name === 'Android');
    return android ? [android, ...sorted.filter((test) => test !== android)] : sorted;
  }
}
