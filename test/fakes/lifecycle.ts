import { createEmitter } from '../../src/utils/emitter';

export function createFakeLifecycle() {
  const { subscribe, emit } = createEmitter();
  return { subscribeToForeground: subscribe, emitForeground: emit };
}
