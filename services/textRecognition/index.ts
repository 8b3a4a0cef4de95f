import TextRecognition from '@react-native-ml-kit/text-recognition';
import { NativeModules } from 'react-native';
import type { TextRecognizer } from './types';

export const textRecognizer: TextRecognizer = {
  // Expo Go does not contain ML Kit.
  isAvailable: () => Boolean(NativeModules.TextRecognition),

  // The model is part of the app.
  prepare: () => Promise.resolve(),

  async recognizeLines(imageUri) {
    const { blocks } = await TextRecognition.recognize(imageUri);
    return blocks.flatMap((block) => block.lines).flatMap(({ text, frame }) => (frame ? [{ text, frame }] : []));
  },
};
