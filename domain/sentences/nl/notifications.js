/** Whether alerts can reach this phone. */
export default {
  unknown: { title: 'Meldingen controleren', message: 'Dit duurt even.' },
  allowed: {
    title: 'Meldingen staan aan',
    message: 'Je krijgt een melding als er een plekje vrijkomt.',
  },
  denied: {
    title: 'Meldingen staan uit',
    message: 'Je monitors zoeken door, maar je ziet plekjes alleen als je de app opent.',
  },
  failing: {
    title: 'Meldingen komen misschien niet aan',
    message: 'De meldingendienst van deze telefoon reageert niet. De app blijft het proberen.',
  },
  unavailable: {
    title: 'Meldingen zijn niet beschikbaar in deze versie',
    message: 'Je monitors zoeken wel. Open de app om te zien wat ze vinden.',
  },
  openSettings: 'Open systeeminstellingen',
  askFailed: 'Plekje kreeg geen antwoord over meldingen',
};
