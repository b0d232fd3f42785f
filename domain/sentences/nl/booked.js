/** "I booked it". */
export default {
  question: 'Heb je een afspraak gemaakt?',
  notYet: 'Nog niet',
  yes: 'Ja, geboekt',
  title: 'Je hebt een afspraak',
  message: 'Tevreden met de datum? Dan kan deze monitor stoppen.',
  stop: 'Stop met zoeken',
  stopped: 'Plekje is gestopt met zoeken',
  earlierTitle: 'Liever een eerdere datum?',
  day: 'Geboekte datum',
  earlierRange: 'Plekje zoekt dan in %{range}.',
  nothingEarlier: 'Deze monitor heeft geen dagen meer vóór die datum.',
  lookEarlier: 'Zoek een eerdere datum',
  narrowed: 'Plekje zoekt nu alleen vóór %{day}',
  proTitle: 'Je Pro-abonnement loopt door',
  proMessage:
    'Je laatste monitor is gestopt, maar Pro wordt elke maand verlengd tot je opzegt in de store.',
};
