import { createStore } from 'zustand/vanilla';
import {
  createInMemoryWidget,
  INITIAL_WIDGET_STATE,
} from '../../dev/services/widget';

export function createFakeWidget() {
  return createInMemoryWidget(createStore(() => INITIAL_WIDGET_STATE));
}
