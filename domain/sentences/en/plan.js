/** What Free and Pro are. */
export default {
  free: { name: 'Free', title: 'Free plan', monitors: '1 active monitor' },
  pro: { name: 'Pro', title: 'Pro plan', monitors: 'Unlimited monitors' },
  everyMinutes: { one: 'Checked every minute', other: 'Checked every %{count} minutes' },
  everySeconds: { one: 'Checked every second', other: 'Checked every %{count} seconds' },
};
