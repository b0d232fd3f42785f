/** Buying and restoring Pro, and how each can end. */
export default {
  restore: 'Aankopen herstellen',
  purchased: 'Je hebt nu Pro',
  cancelled: 'Aankoop geannuleerd',
  failed: 'De aankoop is mislukt',
  restored: 'Pro is hersteld',
  nothingToRestore: 'Geen aankoop om te herstellen',
  restoreFailed: 'Herstellen is mislukt',
  remedy: 'Controleer je verbinding en je account bij de store en probeer het opnieuw.',
  unavailable: 'Aankopen zijn niet beschikbaar in deze versie',
};
