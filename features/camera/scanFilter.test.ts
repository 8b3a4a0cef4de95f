import { expect, it } from 'vitest';
import { createScanFilter } from './scanFilter';

const QR_CODE = { payload: 'first', isLinear: false };
const OTHER_QR_CODE = { payload: 'second', isLinear: false };
const BARCODE = { payload: '123', isLinear: true };

function listAcceptedPayloads(detectionsByTime) {
  let currentTime = 0;
  const acceptDetection = createScanFilter(() => currentTime);
  return Object.entries(detectionsByTime).flatMap(([time, detection]) => {
    currentTime = Number(time);
    return acceptDetection(detection) ? [detection.payload] : [];
  });
}

it('accepts each code once', () => {
  expect(listAcceptedPayloads({ 0: QR_CODE, 2000: OTHER_QR_CODE, 4000: QR_CODE })).toEqual(['first', 'second']);
});

it('prefers the QR code to the barcode of the same badge', () => {
  expect(listAcceptedPayloads({ 0: BARCODE, 100: QR_CODE, 500: BARCODE })).toEqual(['first']);
});

it('accepts a barcode that stays in view', () => {
  expect(listAcceptedPayloads({ 0: BARCODE, 500: BARCODE })).toEqual(['123']);
});
