/** What the server sends to a phone. */
export default {
  slot: {
    title: { one: '%{service}: slot open', other: '%{service}: slot open for %{count} people' },
    body: {
      zero: '%{location}, %{day} at %{time}',
      one: '%{location}, %{day} at %{time}, and 1 more slot',
      other: '%{location}, %{day} at %{time}, and %{count} more slots',
    },
  },
  test: {
    title: 'Test alert',
    body: 'This is only a test. Alerts from Plekje reach this phone.',
  },
  expired: {
    title: '%{service}: monitor expired',
    body: 'Its last day has passed. Extend it to keep watching.',
  },
  outage: {
    title: '%{service}: Plekje cannot check',
    body: 'The booking site has been unreadable for an hour (%{locations}). Check it yourself for now.',
  },
  pro_ended: {
    title: 'Pro has ended',
    body: {
      one: '1 monitor is paused. It resumes when you subscribe again.',
      other: '%{count} monitors are paused. They resume when you subscribe again.',
    },
  },
};
