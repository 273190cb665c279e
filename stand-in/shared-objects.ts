// After FrontendConverter.cpp and SharedObjectRegistry.kt of expo-modules-core 55.
import v8 from 'node:v8';
import vm from 'node:vm';

import { deviceState } from './device';

/** On a phone a collection can come at any time. A test sets this to force one inside each async call. */
export const garbageCollector = deviceState('garbage-collector', () => ({ runsDuringCalls: false }));

/** An async call carries only an object's id, which does not keep it alive. Gives the later lookup. */
export function sharedObjectId<T extends object>(object: T): () => T {
  if (garbageCollector().runsDuringCalls) return lookupAfterCollection(new WeakRef(object));
  return () => object;
}

const lookupAfterCollection =
  <T extends object>(reference: WeakRef<T>) =>
  () => {
    v8.setFlagsFromString('--expose-gc');
    vm.runInNewContext('gc')();
    const object = reference.deref();
    if (!object) throw new Error('Cannot use shared object that was already released');
    return object;
  };
