/** The Paywall. */
export default {
  title: 'Plekje Pro',
  headline: 'Hear about a slot sooner',
  limitHeadline: 'Run more than one monitor',
  perMonth: '%{price} a month',
  currentPlan: 'Your plan now',
  subscribe: 'Subscribe',
  noPrice: 'The store did not give a price',
  stayFree: 'Or stay on Free',
  stayFreeHow: 'Your active monitor is %{service}.',
  pauseInstead: 'Pause it and continue',
  terms:
    'Pro is paid through your app store account. It renews every month, unless you cancel it in the store at least 24 hours before. Plekje cannot promise that a slot will open.',
};
