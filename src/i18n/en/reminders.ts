export const reminders = {
  heading: 'Reminders',
  done: 'Done',
  item: {
    title: '{{name}}: {{title}}',
    due: 'Tomorrow, {{date}}',
  },
  week: {
    title: 'Your school week',
    oneChild_one: 'Week ahead: {{count}} item for {{name}}',
    oneChild_other: 'Week ahead: {{count}} items for {{name}}',
    children: 'Week ahead: {{count}} items across {{childCount}} children',
  },
  settings: {
    sunday: {
      title: 'Sunday reminder',
      subtitle: 'The week ahead, if anything is due',
      time: 'Time on Sunday',
    },
    dayBefore: {
      title: 'Day-before reminder',
      subtitle: 'One for each item, with a Done button',
      time: 'Time the day before',
    },
    around: 'Around {{time}}',
    denied: 'Notifications are off for Coatpeg.',
    turnOn: 'Turn on in Settings',
  },
} as const;
