import { describeEachLocale, test } from './support/screenTest.js';

describeEachLocale(() => {
  test('the onboarding panels', async ({ checkState, pressByKey }) => {
    await checkState('onboarding-1', 'onboarding.watches.title');
    await pressByKey('onboarding.continue');
    await checkState('onboarding-2', 'onboarding.neverBooks.title');
    await pressByKey('onboarding.continue');
    await checkState('onboarding-3', 'onboarding.independent.title');
  });
});
