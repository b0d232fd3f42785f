/** The Paywall. */
export default {
  title: 'Plekje Pro',
  headline: 'Hoor eerder van een vrij plekje',
  limitHeadline: 'Zoek met meer dan één monitor',
  perMonth: '%{price} per maand',
  currentPlan: 'Dit heb je nu',
  subscribe: 'Abonneren',
  noPrice: 'De store gaf geen prijs door',
  stayFree: 'Of blijf gratis zoeken',
  stayFreeHow: 'Je actieve monitor is %{service}.',
  pauseInstead: 'Pauzeer die en ga verder',
  terms:
    'Je betaalt Pro via je account bij de appstore. Het wordt elke maand verlengd tot je opzegt in de store, uiterlijk 24 uur voor het einde van de periode. Plekje kan niet beloven dat er een plekje vrijkomt.',
};
