export const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 1);
/** Multiplies the number of random cases, and the timeout with it. */
export const FUZZ_SCALE = Number(process.env.FUZZ_SCALE ?? 1);
export const FUZZ_TIMEOUT_MS = 60_000 * FUZZ_SCALE;
