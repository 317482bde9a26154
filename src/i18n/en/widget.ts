export const widget = {
  heading: 'Due for school',
  empty: 'Nothing due',
  // Native code replaces the placeholder, so it is not in i18next's syntax.
  more: '+{count} more',
} as const;
