/** Settings. */
export default {
  title: 'Settings',
  alerts: 'Alerts',
  test: {
    send: 'Send a test alert',
    sent: 'Sent. It should arrive within a few seconds.',
    tooMany: 'Too many tests. Try again in a minute.',
    noToken: 'Turn on notifications first.',
    failed: 'The test was not sent. Check your connection and try again.',
  },
  plan: 'Plan',
  renews: 'Renews on %{day}',
  ends: 'Ends on %{day}',
  upgrade: 'Upgrade to Pro',
  manage: 'Manage subscription',
  language: 'Language',
  languageName: 'English',
  phoneLanguage: 'Same as phone',
  data: 'Your data',
  keptTitle: 'What the server keeps',
  kept: 'A scrambled random id for this install, the address for its notifications, your plan and language, your monitors and their matches. No name, email or DigiD.',
  keptForTitle: 'For how long',
  keptFor:
    'A match is erased %{matchDays} days after its slot has gone. The rest is erased when you delete it, or when no monitor runs and you have not opened Plekje for %{idleDays} days.',
  deleteAll: 'Delete all data',
  delete: {
    title: 'Delete all data?',
    message:
      'Your monitors are removed from this phone now, and from the server as soon as it can be reached. This does not cancel Pro: you do that in the store.',
    confirm: 'Delete everything',
  },
  about: 'About Plekje',
};
