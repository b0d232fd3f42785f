/** A monitor's own screen. */
export default {
  fromAlert: 'Uit je melding',
  earliest: 'Eerste plekje',
  availability: { open: 'Vrij', gone: 'Weg', unchecked: 'Niet bevestigd' },
  choose: 'Kies op de site:',
  openSite: 'Open afsprakensite',
  openInBrowser: 'Open in je browser',
  lookYourself: 'Zelf kijken',
  recentMatches: 'Recent gevonden',
  moreMatches: 'Ook gevonden',
  bookNearest: 'Boek %{day}',
  widen: 'Verruim tot %{day}',
  actions: {
    booked: 'Al geboekt',
    pause: 'Pauzeren',
    resume: 'Hervatten',
    extend: 'Verlengen',
    edit: 'Bewerken',
    delete: 'Verwijderen',
  },
  delete: {
    title: 'Monitor verwijderen?',
    message: 'Plekje stopt met zoeken en wist wat er is gevonden. Dit kun je niet ongedaan maken.',
    confirm: 'Verwijder monitor',
  },
  missing: {
    title: 'Deze monitor is verwijderd',
    message: 'Hij staat niet meer op deze telefoon. Maak een nieuwe om te blijven zoeken.',
  },
};
