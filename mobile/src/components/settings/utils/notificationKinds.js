/** The fields of `Account.notifications` that each enable one kind of notification. */
export const NOTIFICATION_KINDS = [
  { name: 'likes', icon: 'heart-outline' },
  { name: 'matches', icon: 'sparkles-outline' },
  { name: 'messages', icon: 'chatbubbles-outline' },
];
