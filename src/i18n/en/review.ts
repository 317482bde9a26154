export const review = {
  title: 'Check what we found',
  readOnPhone: 'read on this phone',
  foundTab: 'Found ({{count}})',
  letterTab: 'Letter',
  addManually: 'Add manually',
  nothingFound: 'No dates or tasks found',
  nothingFoundHint:
    'If the letter does ask for something, you can add it yourself.',
  reading: {
    title: 'Reading the letter',
    extracting: 'Reading the text',
    recognizing: 'Making out the words',
    model: 'Taking a closer look',
    step: '{{step}} of {{total}}',
    privacy: 'The letter never leaves this phone.',
    skip: 'Skip the wait',
    failedMessage: 'The letter is still waiting in your Inbox.',
  },
  unreadable: {
    title: "This file couldn't be read",
    empty:
      'There’s no text in it. If it’s a photo, try a closer, brighter one.',
    locked:
      'It’s protected by a password. Open it, then share a screenshot or paste its text.',
    corrupt: 'It seems to be damaged. Try downloading it again.',
    unknownFormat:
      'Coatpeg reads PDFs, photos, Word documents (.docx), emails and text. Try a screenshot of it instead.',
    unknownEncoding:
      'Its text is damaged, or wasn’t saved as Unicode (UTF-8). Open it, then copy and paste the text.',
    tooLarge:
      'It’s too big: the limit is {{megabytes}} MB. Try sharing just the pages you need.',
    tooMuchText: 'It holds too much text. Try sharing just the part you need.',
    linkOnly:
      'It’s only a web link, and Coatpeg never goes online for a letter. Open the link, then share the file or paste its text.',
    copyFailed: 'It didn’t arrive in one piece. Try sharing it again.',
    crashed:
      'Coatpeg stopped twice while reading it. Try a screenshot, or paste its text.',
  },
  notices: {
    pagesOmitted:
      'Only the first {{readCount}} of {{totalCount}} pages were read. Share the rest separately.',
    draftsOmitted:
      'These are the {{keptCount}} likeliest of {{totalCount}} things found. Check the letter for the rest.',
    fileOmitted: '“{{name}}” couldn’t be read. {{cause}}',
  },
  groups: {
    doubtful: 'Check these',
    manual: 'Added by you',
    collapsed: 'Not ticked ({{count}})',
    collapsedHint: 'Already on your list, or another year',
  },
  children: {
    forAll: 'Set all to',
    forAllLabel: 'Set all to {{name}}',
    title: 'Who is it for?',
    several: 'More than one child',
    fix: 'Add a child, or fix a year or class',
    fixHint: 'The letter is then read again, and your corrections are kept.',
    noYear: 'No year or class yet',
  },
  sentDate: {
    title: 'Letter sent',
    hint: 'It has no date, so “Friday” counts from this day',
  },
  draft: {
    untitled: 'Add a title',
    chooseChild: 'Choose a child',
    chooseDate: 'Choose a date',
    addAmount: 'Add amount',
    fieldLabel: '{{label}}, {{value}}',
    details: 'More details',
  },
  invalid: {
    title: 'a title',
    childIds: 'a child',
    dueDate: 'a date',
    amount: 'a smaller amount',
    message: 'Needs {{fields}}',
    toast_one: 'One ticked item needs {{fields}}. Add that, or untick it.',
    toast_other:
      '{{count}} ticked items need {{fields}}. Add that, or untick them.',
  },
  warnings: {
    weekdayMismatch: 'The letter’s weekday doesn’t match its date',
    ambiguousDate: 'The letter could mean another day',
    useDate: 'Use {{date}}',
    pastDate: 'This date has already passed',
    otherAudience: 'Seems to be for another year, class or school',
    unclearRequest: 'May be just for your information',
    lowConfidence: 'Not sure this needs anything from you',
    previouslyOmitted: 'You’ve saved this letter before, without this',
    duplicate: 'Already on the list for {{names}}',
    unsupportedValue: {
      title: 'These words aren’t in the letter',
      date: 'This date isn’t in the letter',
      amount: 'This amount isn’t in the letter',
      child: 'The letter doesn’t say it’s for this child',
    },
  },
  changes: {
    quotedTitle: '“{{title}}”',
    move: {
      accepted: 'Moves {{titles}} from {{previous}}',
      offered: 'Tick to move {{titles}} from {{previous}}',
      declined: 'Leaves {{titles}} on {{previous}}',
      accept: 'Move instead',
    },
    replace: {
      accepted: 'Replaces {{titles}} ({{previous}})',
      offered: 'Tick to replace {{titles}} ({{previous}})',
      declined: 'You also have {{titles}} ({{previous}})',
      accept: 'Replace it',
    },
    extend: {
      accepted: 'Adds these details to {{titles}}',
      offered: 'Tick to add these details to {{titles}}',
      declined: 'You also have {{titles}} ({{previous}})',
      accept: 'Add to it instead',
    },
    decline: 'Keep both',
    removal: 'Cancelled: removes {{titles}} from your list',
    removalOffer: 'Cancelled: tick to remove {{titles}} from your list',
    cancelled: 'The letter says this is cancelled',
    holiday: 'Add to school holidays',
    holidayHint: 'Term-time repeats at {{schools}} will skip it',
  },
  letter: {
    showText: 'Show as text',
    showPages: 'Show the original',
    page: 'Page {{number}}',
  },
  discard: 'Discard',
  discardTitle: 'Discard this letter?',
  discardMessage: 'Your corrections will be lost, and nothing will be saved.',
  discardFailed: 'The letter couldn’t be deleted. Please try again.',
  save_one: 'Save {{count}} item',
  save_other: 'Save {{count}} items',
  saveChanges: 'Save changes',
  saved: {
    added_one: '{{count}} item added for {{dates}}',
    added_other: '{{count}} items added: {{dates}}',
    moved: 'Your list is updated for {{dates}}',
    updated: 'Your list is up to date',
    show: 'Show',
  },
} as const;
