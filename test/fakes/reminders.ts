import { createStore } from 'zustand/vanilla';
import {
  createInMemoryReminders,
  INITIAL_REMINDERS_STATE,
} from '../../dev/services/reminders';

export function createFakeReminders(clock) {
  return createInMemoryReminders(
    createStore(() => INITIAL_REMINDERS_STATE),
    clock,
  );
}
