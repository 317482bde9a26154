export const onboarding = {
  next: 'Next',
  skip: 'Skip',
  start: 'Get started',
  progress: 'Step {{step}} of {{total}}',
  share: {
    title: 'Share a letter in',
    message:
      'Send Coatpeg an email, a PDF or a photo of the crumpled one from the bag. It’s read on this phone, and never leaves it.',
    rows: {
      email: 'Emails and messages',
      pdf: 'Newsletters and PDFs',
      photo: 'Photos of paper letters',
    },
  },
  review: {
    title: 'Check what we found',
    message:
      'Each job comes with a day and a child. Put right anything that’s wrong. Nothing is saved until you say so.',
    rows: {
      form: 'Forms to sign',
      money: 'Money to send',
      kit: 'Kit to bring',
    },
  },
  week: {
    title: 'One list for the week',
    message:
      'Every child and every school, with anything late on top. Tick things off as you go, or hand them to someone else.',
    rows: {
      overdue: 'What’s late',
      today: 'What’s due today',
      upcoming: 'What’s coming up',
    },
  },
  selfName: 'Me',
  terms: {
    title: 'The first three days are free',
    message:
      'After that, adding to your list needs a weekly subscription or a one-off purchase. You can always view and tick what’s there.',
  },
  storage: {
    title: 'Your list lives only on this phone',
    message: 'There’s no account and no cloud copy.',
  },
  child: {
    firstTitle: 'Add your first child',
    addAnother: 'Add another child',
    added: 'Added: {{names}}',
    continue: 'Continue',
  },
  reminders: {
    title: 'Would you like reminders?',
    message:
      'One on Sunday evening about the week ahead, and one the morning before each job. If nothing is due, you won’t hear from us.',
    allow: 'Turn on reminders',
    skip: 'Not now',
  },
} as const;
