/** Words that several screens share. */
export default {
  appName: 'Plekje',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  tryAgain: 'Try again',
  step: 'Step %{step} of %{total}',
  openFailed: 'That could not be opened on this phone',
  backToMonitors: 'Back to monitors',
  crash: { title: 'Something went wrong', message: 'Your monitors are safe, and checks go on.' },
};
