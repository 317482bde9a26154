export const settings = {
  unreadable:
    'Some settings couldn’t be read. Please check your reminders and calendar in Settings.',
  messages: 'Messages',
  messageFormat: 'Default message format',
  messageFormats: {
    byDay: {
      title: 'By day',
      description: 'One line for each item, in date order',
    },
    byChild: { title: 'By child', description: 'Each child’s items together' },
  },
  about: 'About',
  privacy: {
    title: 'Privacy statement',
    letters: {
      title: 'Letters never leave this phone',
      body: 'Each letter is read on this phone, and deleted when you save or discard it. Only its name, and the line and notes behind each item you save, are kept.',
    },
    account: {
      title: 'No account and no tracking',
      body: 'There is no account, no password and no server holding your letters or your list. Coatpeg has no analytics, trackers or ads.',
    },
    purchases: {
      title: 'Only a purchase record is sent',
      body: 'If you buy Coatpeg, the store’s receipt is sent to our purchase checker, which confirms it with Apple or Google and keeps nothing. Your phone’s own services, such as its app store, follow their maker’s privacy policy.',
    },
    backups: {
      title: 'Your list lives only here',
      body: 'It’s left out of cloud backups, so a new phone starts empty unless a direct phone-to-phone transfer brings it over. Deleting the app deletes the list.',
    },
    sharing: {
      title: 'You choose what to pass on',
      body: 'Messages you send and events you add to your calendar never include an item’s notes or the letter’s words. Your calendar may sync those events to its own account.',
    },
  },
} as const;
