/** What the server sends to a phone. */
export default {
  slot: {
    title: {
      one: '%{service}: plekje vrij',
      other: '%{service}: plekje vrij voor %{count} personen',
    },
    body: {
      zero: '%{location}, %{day} om %{time}',
      one: '%{location}, %{day} om %{time}, en nog 1 plekje',
      other: '%{location}, %{day} om %{time}, en nog %{count} plekjes',
    },
  },
  test: {
    title: 'Testmelding',
    body: 'Dit is alleen een test. Meldingen van Plekje komen aan op deze telefoon.',
  },
  expired: {
    title: '%{service}: monitor verlopen',
    body: 'De laatste dag is voorbij. Verleng de monitor om te blijven zoeken.',
  },
  outage: {
    title: '%{service}: Plekje kan niet controleren',
    body: 'De afsprakensite is al een uur niet te lezen (%{locations}). Kijk voorlopig zelf.',
  },
  pro_ended: {
    title: 'Pro is afgelopen',
    body: {
      one: '1 monitor is gepauzeerd. Die gaat verder zodra je weer Pro hebt.',
      other: '%{count} monitors zijn gepauzeerd. Ze gaan verder zodra je weer Pro hebt.',
    },
  },
};
