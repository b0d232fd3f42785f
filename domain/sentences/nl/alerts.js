/** A push that arrives while the app is open, by its kind. */
export default {
  test: { title: 'Testmelding', message: 'Dit is alleen een test. Meldingen komen aan.' },
  expired: { title: 'Een monitor is verlopen', message: 'Verleng hem om te blijven zoeken.' },
  outage: { title: 'Plekje kan een afsprakensite niet lezen', message: 'Kijk voorlopig zelf.' },
  pro_ended: { title: 'Pro is afgelopen', message: 'Bekijk welke monitors gepauzeerd zijn.' },
  broken: {
    title: 'Deze melding was niet te lezen',
    message: 'Kijk bij je monitors of er nieuwe plekjes zijn.',
  },
};
