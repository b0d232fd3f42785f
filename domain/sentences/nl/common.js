/** Words that several screens share. */
export default {
  back: 'Terug',
  cancel: 'Annuleren',
  close: 'Sluiten',
  done: 'Klaar',
  tryAgain: 'Opnieuw proberen',
  openFailed: 'Dat kon niet worden geopend op deze telefoon.',
  independence:
    'Plekje is onafhankelijk en niet verbonden aan de IND, een gemeente of een andere overheidsinstantie.',
  crashTitle: 'Er ging iets mis',
  crashMessage: 'Je monitors zijn veilig en de controles gaan door.',
  backToMonitors: 'Terug naar monitors',
};
