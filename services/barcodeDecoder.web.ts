import { Asset } from 'expo-asset';
import decoderModule from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points the decoder that expo-camera uses in a browser at our own copy; by default it loads from a CDN. */
export async function prepareBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: DECODER_OVERRIDES });
}

const DECODER_OVERRIDES = { locateFile: () => Asset.fromModule(decoderModule).uri };
