/** What Free and Pro are. */
export default {
  free: { name: 'Gratis', title: 'Gratis versie', monitors: '1 actieve monitor' },
  pro: { name: 'Pro', title: 'Pro-abonnement', monitors: 'Onbeperkt monitors' },
  everyMinutes: { one: 'Controle elke minuut', other: 'Controle elke %{count} minuten' },
  everySeconds: { one: 'Controle elke seconde', other: 'Controle elke %{count} seconden' },
};
