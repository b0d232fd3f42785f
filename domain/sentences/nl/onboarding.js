/** The three panels of a first launch. */
export default {
  watches: {
    title: 'Een seintje als er een plekje vrij is',
    message:
      'Plekje volgt dag en nacht de afsprakensites van de IND, Den Haag, Rotterdam en Utrecht. Je krijgt een melding, ook als de app dicht is.',
  },
  neverBooks: {
    title: 'Je boekt zelf',
    message:
      'Plekje boekt of reserveert nooit. Je boekt op de officiële site. Plekje vraagt geen account of DigiD en kan niet bij je overheidsaccounts.',
  },
  independent: {
    title: 'Niet van de overheid',
    message:
      'Plekje is onafhankelijk en niet verbonden aan de IND, een gemeente of een andere overheidsinstantie.',
  },
  promptFollows: 'Sta hierna meldingen toe.',
  continue: 'Doorgaan',
};
