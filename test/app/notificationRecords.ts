export const createNotification = (fields = {}) => ({
  id: "notification-1",
  kind: "digest",
  title: "3 new jobs for you",
  body: "Best match: Junior Accountant",
  target: { type: "digest", digest_id: "digest-1" },
  read: false,
  created_at: "2027-01-07T08:00:00.000Z",
  ...fields,
})

export const NO_UNREAD = { count: 0, newest: null }
