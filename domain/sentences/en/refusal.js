/** What the server would not take, and why. */
export default {
  title: 'The server refused this change',
  sync: 'The server refused this app. Check for an update.',
  reasons: {
    plan_limit: 'Your plan has no room for another monitor.',
    invalid: 'Edit the monitor and check its settings.',
    other: 'Try again later, or make a new monitor.',
  },
};
