import { createStore } from 'zustand/vanilla';
import {
  createInMemoryCalendar,
  INITIAL_CALENDAR_STATE,
} from '../../dev/services/calendar';

export function createFakeCalendar() {
  return createInMemoryCalendar(createStore(() => INITIAL_CALENDAR_STATE));
}
