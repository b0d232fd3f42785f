/** A push that arrives while the app is open, by its kind. */
export default {
  test: { title: 'Test alert', message: 'This is only a test. Alerts reach this phone.' },
  expired: { title: 'A monitor has expired', message: 'Extend it to keep watching.' },
  outage: { title: 'Plekje cannot read a booking site', message: 'Check it yourself for now.' },
  pro_ended: { title: 'Pro has ended', message: 'See which monitors are paused.' },
  broken: {
    title: 'This alert could not be read',
    message: 'Look at your monitors for new slots.',
  },
};
