/** Phones decode barcodes natively. */
export function prepareBarcodeDecoder(): Promise<void> {
  return Promise.resolve();
}
