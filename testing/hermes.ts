import { hasHermes } from '@/bench/hermes/run';

export { runOnHermes } from '@/bench/hermes/run';

/** The first run on a machine lowers every library that the entry imports. */
const FIRST_COMPILE_MS = 300_000;

/** `test`, for a body that calls `runOnHermes`. It skips on a machine that has no build of Hermes. */
export const testOnHermes = (name, body) => (hasHermes ? test : test.skip)(name, body, FIRST_COMPILE_MS);
