import { createEmitter } from '../../dev/services/emitter';

export function createFakeLifecycle() {
  const { subscribe, emit } = createEmitter();
  return { subscribeToForeground: subscribe, emitForeground: emit };
}
