/** Buying and restoring Pro, and how each can end. */
export default {
  restore: 'Restore purchases',
  purchased: 'You now have Pro',
  cancelled: 'Purchase cancelled',
  failed: 'The purchase failed',
  restored: 'Pro is restored',
  nothingToRestore: 'No purchase to restore',
  restoreFailed: 'Purchases could not be restored',
  remedy: 'Check your connection and your store account, then try again.',
  unavailable: 'Purchases are not available in this build',
};
