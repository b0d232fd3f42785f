/** What the server would not take, and why. */
export default {
  title: 'De server heeft deze wijziging geweigerd',
  sync: 'De server weigert deze app. Kijk of er een update is.',
  reasons: {
    plan_limit: 'Je abonnement heeft geen ruimte voor nog een monitor.',
    invalid: 'Bewerk de monitor en controleer de instellingen.',
    other: 'Probeer het later opnieuw of maak een nieuwe monitor.',
  },
};
