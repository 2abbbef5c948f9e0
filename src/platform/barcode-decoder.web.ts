const overrides = { locateFile: (): string => require('zxing-wasm/reader/zxing_reader.wasm') };

/** Points expo-camera's decoder at our own copy of its WebAssembly. Left alone, it would fetch one from a CDN. */
export async function prepareBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true });
}
