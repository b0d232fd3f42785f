/** Words that several screens share. */
export default {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  tryAgain: 'Try again',
  openFailed: 'That could not be opened on this phone.',
  independence:
    'Plekje is independent. It is not affiliated with IND, any municipality or any other government body.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your monitors are safe, and checks go on.',
  backToMonitors: 'Back to monitors',
};
