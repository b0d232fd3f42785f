/** "I booked it". */
export default {
  question: 'Did you get an appointment?',
  notYet: 'Not yet',
  yes: 'Yes, I booked it',
  title: 'You have an appointment',
  message: 'Happy with the date? Then this monitor can stop.',
  stop: 'Stop watching',
  stopped: 'Plekje has stopped watching',
  earlierTitle: 'Hoping for an earlier date?',
  day: 'Date you booked',
  earlierRange: 'Plekje will watch %{range}.',
  nothingEarlier: 'This monitor has no days left before that date.',
  lookEarlier: 'Look for earlier dates',
  narrowed: 'Now watching only before %{day}',
  proTitle: 'Your Pro subscription continues',
  proMessage:
    'Your last monitor has stopped, but Pro renews every month until you cancel it in the store.',
};
