/** Settings. */
export default {
  title: 'Instellingen',
  alerts: 'Meldingen',
  test: {
    send: 'Stuur een testmelding',
    sent: 'Verstuurd. Hij komt binnen een paar seconden aan.',
    tooMany: 'Te veel tests. Probeer het over een minuut opnieuw.',
    noToken: 'Zet eerst meldingen aan.',
    failed: 'De test is niet verstuurd. Controleer je verbinding en probeer het opnieuw.',
  },
  plan: 'Abonnement',
  renews: 'Wordt verlengd op %{day}',
  ends: 'Stopt op %{day}',
  upgrade: 'Overstappen op Pro',
  manage: 'Abonnement beheren',
  language: 'Taal',
  languageName: 'Nederlands',
  phoneLanguage: 'Zelfde als telefoon',
  data: 'Je gegevens',
  keptTitle: 'Wat de server bewaart',
  kept: 'Een onleesbaar gemaakte, willekeurige code voor deze installatie, het adres voor meldingen, je abonnement en taal, je monitors en wat ze vinden. Geen naam, e-mail of DigiD.',
  keptForTitle: 'Hoe lang',
  keptFor:
    'Een gevonden plekje wordt gewist als het %{matchDays} dagen weg is. De rest wordt gewist als je het verwijdert, of als er geen monitor zoekt en je Plekje %{idleDays} dagen niet opent.',
  deleteAll: 'Alle gegevens wissen',
  delete: {
    title: 'Alle gegevens wissen?',
    message:
      'Je monitors worden nu van deze telefoon gewist, en van de server zodra die bereikbaar is. Hiermee zeg je Pro niet op: dat doe je in de store.',
    confirm: 'Alles wissen',
  },
  about: 'Over Plekje',
};
