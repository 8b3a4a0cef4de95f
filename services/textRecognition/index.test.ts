import TextRecognition from '@react-native-ml-kit/text-recognition';
import { expect, it, vi } from 'vitest';
import { textRecognizer } from '.';

vi.mock('react-native', () => ({ NativeModules: {} }));
vi.mock('@react-native-ml-kit/text-recognition', () => ({ default: { recognize: vi.fn() } }));

it('is unavailable without the native module, as in Expo Go', () => {
  expect(textRecognizer.isAvailable()).toBe(false);
});

it('returns the lines of all blocks that have a frame', async () => {
  const frame = { left: 1, top: 2, width: 30, height: 10 };
  const blocks = [
    { lines: [{ text: 'Eva Lund', frame, elements: [] }] },
    { lines: [{ text: 'No frame' }, { text: 'Buyer', frame }] },
  ];
  TextRecognition.recognize.mockResolvedValue({ blocks });
  expect(await textRecognizer.recognizeLines('file:///card.jpg')).toEqual([
    { text: 'Eva Lund', frame },
    { text: 'Buyer', frame },
  ]);
});
