/** A monitor's own screen. */
export default {
  fromAlert: 'From your alert',
  earliest: 'Earliest slot',
  availability: { open: 'Open', gone: 'Gone', unchecked: 'Not confirmed' },
  choose: 'On the site, choose:',
  openSite: 'Open booking site',
  openInBrowser: 'Open in system browser',
  lookYourself: 'Look for yourself',
  recentMatches: 'Recent matches',
  moreMatches: 'More matches',
  bookNearest: 'Book %{day}',
  widen: 'Widen to %{day}',
  actions: {
    booked: 'I booked it',
    pause: 'Pause',
    resume: 'Resume',
    extend: 'Extend',
    edit: 'Edit',
    delete: 'Delete',
  },
  delete: {
    title: 'Delete this monitor?',
    message: 'Plekje stops watching, and its matches are removed. This cannot be undone.',
    confirm: 'Delete monitor',
  },
  missing: {
    title: 'This monitor was deleted',
    message: 'It is no longer on this phone. Make a new one to keep watching.',
  },
};
