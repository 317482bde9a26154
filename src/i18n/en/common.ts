export const common = {
  appName: 'Coatpeg',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  clear: 'Clear {{label}}',
  delete: 'Delete',
  done: 'Done',
  save: 'Save',
  undo: 'Undo',
  tryAgain: 'Try again',
  loading: 'Loading',
  optionalLabel: '{{label}} (optional)',
  saveFailed:
    'That couldn’t be saved, so nothing has changed. Please try again.',
  loadFailed: 'This couldn’t be loaded',
  list: '{{head}} and {{last}}',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  kinds: {
    form: 'Form',
    money: 'Money',
    kit: 'Kit',
    event: 'Event',
    other: 'Other',
  },
  dates: {
    today: 'Today',
    tomorrow: 'Tomorrow',
    yesterday: 'Yesterday',
    range: '{{start}} – {{end}}',
    daysLate_one: '{{count}} day late',
    daysLate_other: '{{count}} days late',
  },
  recurrence: {
    weekly: 'Every {{weekday}}',
    fortnightly: 'Every other {{weekday}}',
    monthly: 'On the {{monthDay}} of every month',
    termTime: '{{rule}} in term time',
    until: '{{rule}} until {{date}}',
  },
  startup: {
    failedTitle: 'Your list couldn’t be opened',
    failedMessage:
      'Nothing has been deleted. Check that your phone has some free space, then try again.',
    newerTitle: 'Coatpeg needs an update',
    newerMessage:
      'Your list was saved by a newer version. Update the app and it will all be there.',
  },
} as const;
