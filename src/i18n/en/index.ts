import { calendar } from './calendar';
import { common } from './common';
import { drafts } from './drafts';
import { family } from './family';
import { inbox } from './inbox';
import { item } from './item';
import { messages } from './messages';
import { onboarding } from './onboarding';
import { purchases } from './purchases';
import { reminders } from './reminders';
import { review } from './review';
import { settings } from './settings';
import { week } from './week';
import { widget } from './widget';

export const en = {
  calendar,
  common,
  drafts,
  family,
  inbox,
  item,
  messages,
  onboarding,
  purchases,
  reminders,
  review,
  settings,
  week,
  widget,
} as const;
