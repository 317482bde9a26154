export const messages = {
  byDayLine: '{{date}} — {{child}}: {{title}}',
  byChildLine: '{{date}} — {{title}}',
  dateRange: '{{start}} to {{end}}',
  assigned: '(assigned: {{name}})',
  overdue: '(overdue)',
  nothingToSend: 'There’s nothing left to do, so there’s nothing to send.',
  failed: 'The message couldn’t be shared. Please try again.',
} as const;
