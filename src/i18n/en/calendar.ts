export const calendar = {
  heading: 'Calendar',
  event: {
    title: '{{names}}: {{title}}',
    amount_one: '{{amount}}',
    amount_other: '{{count}} × {{amount}}',
    notes: 'Added by Coatpeg. Reference: {{token}}',
  },
  choose: {
    title: 'Which calendar?',
    message:
      'New events will go here. Anyone you share the calendar with will see them.',
  },
  add: {
    title: 'Add to calendar',
    series: 'Every time it repeats',
    seriesDetail: 'Kept {{weekCount}} weeks ahead',
    done_one: 'Added to your “{{calendar}}” calendar',
    done_other: '{{count}} items added to your “{{calendar}}” calendar',
    seriesDone: 'Added to your “{{calendar}}” calendar, with repeats',
    already: 'Already in your calendar',
    nothing: 'There’s nothing to add to your calendar',
  },
  remove: {
    title: 'Remove from calendar',
    series: 'This one and all still to come',
    seriesDetail: 'Past events stay',
    done: 'Removed from your calendar',
  },
  occurrence: 'Just this one',
  failed: 'Your calendar couldn’t be updated just now.',
  openSettings: 'Open Settings',
  notNow: 'Not now',
  denied: {
    title: 'Coatpeg can’t use your calendar',
    message:
      'Your calendar hasn’t been changed. Allow full calendar access in Settings, so that Coatpeg can add its own events and keep them up to date.',
  },
  unavailable: {
    title: 'There’s no calendar to add to',
    message:
      'This phone has no calendar that Coatpeg can write to. Add or turn on a calendar account in Settings, then try again.',
  },
  settings: {
    title: 'Add events to',
    none: 'Not chosen',
    missing: 'That calendar is no longer available. Please choose another.',
    paused: 'Calendar access is off, so your events aren’t being updated.',
  },
} as const;
