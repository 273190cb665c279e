import { deviceIfBooted } from './device';

/** Runs a native method as React Native does: later, in the order of the calls, answering in a new task. */
export function nativeCall<T>(method: () => T): Promise<T> {
  return new Promise((resolve, reject) => {
    setImmediate(() => {
      try {
        deviceIfBooted()?.costs.chargeNativeCall();
        resolve(method());
      } catch (error) {
        reject(error);
      }
    });
  });
}

export const rejection = (code: string, message: string) => Object.assign(new Error(message), { code });
