/** The home screen. */
export default {
  title: 'Monitors',
  add: 'Nieuwe monitor',
  emptyTitle: 'Nog geen monitors',
  emptyMessage:
    'Kies welke afspraak je nodig hebt. Je krijgt een melding als er een plekje vrijkomt.',
  full: 'Je hebt %{max} monitors. Verwijder er eerst een.',
  slotsAt: {
    zero: '%{location}',
    one: '%{location}, en nog 1 plekje',
    other: '%{location}, en nog %{count} plekjes',
  },
  manySlotsAt: '%{location}, en nog minstens %{count} plekjes',
  offline: {
    title: 'Offline — je ziet de laatst bekende status',
    message: 'Wijzigingen worden verstuurd zodra Plekje open en online is.',
  },
  serverTrouble: {
    title: 'De server van Plekje heeft een storing',
    message: 'Je ziet de laatst bekende status. De app blijft het proberen.',
  },
  unreadable: {
    title: 'Opgeslagen gegevens waren niet te lezen',
    message: 'Plekje herstelt wat mogelijk is. Kijk of al je monitors er nog staan.',
  },
  unwritable: {
    title: 'Plekje kon niet opslaan op deze telefoon',
    message: 'Maak ruimte vrij, anders kun je wijzigingen kwijtraken als de app sluit.',
  },
};
