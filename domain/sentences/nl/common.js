/** Words that several screens share. */
export default {
  appName: 'Plekje',
  back: 'Terug',
  cancel: 'Annuleren',
  close: 'Sluiten',
  done: 'Klaar',
  tryAgain: 'Opnieuw proberen',
  step: 'Stap %{step} van %{total}',
  openFailed: 'Dat kon niet worden geopend op deze telefoon',
  backToMonitors: 'Terug naar monitors',
  crash: {
    title: 'Er ging iets mis',
    message: 'Je monitors zijn veilig en de controles gaan door.',
  },
};
