/** Whether alerts can reach this phone. */
export default {
  unknown: { title: 'Checking notifications', message: 'This takes a moment.' },
  allowed: { title: 'Notifications are on', message: 'You get an alert when a slot opens.' },
  denied: {
    title: 'Notifications are off',
    message: 'Monitors still run, but you see slots only when you open the app.',
  },
  failing: {
    title: 'Alerts may not arrive',
    message: 'This phone’s notification service does not answer. The app keeps trying.',
  },
  unavailable: {
    title: 'Alerts are not available in this build',
    message: 'Monitors still run. Open the app to see what they find.',
  },
  openSettings: 'Open system settings',
  askFailed: 'Plekje got no answer about notifications',
};
