/** The three panels of a first launch. */
export default {
  watches: {
    title: 'Know when a slot opens',
    message:
      'Plekje watches the booking pages of IND, Den Haag, Rotterdam and Utrecht, day and night. You get an alert, even when the app is closed.',
  },
  neverBooks: {
    title: 'You book it yourself',
    message:
      'Plekje never books or holds a slot. You book on the official site. Plekje needs no account and no DigiD, and cannot see your government accounts.',
  },
  independent: {
    title: 'Not the government',
    message:
      'Plekje is independent. It is not affiliated with IND, any municipality or any other government body.',
  },
  promptFollows: 'Next, allow notifications to get alerts.',
  continue: 'Continue',
};
