/** After an accepted code, others are ignored for this long, so that one badge never triggers two navigations. */
const COOLDOWN_MS = 1200;
/** A badge may also carry a QR code with the full contact, which gets this head start over its barcode. */
const LINEAR_CODE_DELAY_MS = 400;

/** Returns a predicate that accepts each payload once among the camera's repeated detections. */
export function createScanFilter(getTime: () => number) {
  const acceptedPayloads = new Set<string>();
  const firstDetectionTimes = new Map<string, number>();
  let lastAcceptanceTime = -Infinity;

  return function acceptDetection({ payload, isLinear }: { payload: string; isLinear: boolean }): boolean {
    const time = getTime();
    const firstDetectionTime = firstDetectionTimes.get(payload) ?? time;
    firstDetectionTimes.set(payload, firstDetectionTime);
    if (acceptedPayloads.has(payload) || time - lastAcceptanceTime < COOLDOWN_MS) return false;
    if (isLinear && time - firstDetectionTime < LINEAR_CODE_DELAY_MS) return false;
    acceptedPayloads.add(payload);
    lastAcceptanceTime = time;
    return true;
  };
}
