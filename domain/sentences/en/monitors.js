/** The home screen. */
export default {
  title: 'Monitors',
  add: 'New monitor',
  emptyTitle: 'No monitors yet',
  emptyMessage: 'Say which appointment you need. Plekje alerts you when a slot opens.',
  full: 'You have %{max} monitors. Delete one to add another.',
  slotsAt: {
    zero: '%{location}',
    one: '%{location}, and 1 more slot',
    other: '%{location}, and %{count} more slots',
  },
  manySlotsAt: '%{location}, and at least %{count} more slots',
  offline: {
    title: 'Offline — showing last known status',
    message: 'Changes are sent once Plekje is open and online.',
  },
  serverTrouble: {
    title: 'Plekje’s server has a problem',
    message: 'You see the last known status. The app keeps trying.',
  },
  unreadable: {
    title: 'Saved data could not be read',
    message: 'Plekje gets back what it can. Check that all your monitors are here.',
  },
  unwritable: {
    title: 'Plekje could not save on this phone',
    message: 'Free up some storage, or changes may be lost when the app closes.',
  },
};
