/** A phone decodes barcodes by itself. */
export async function prepareBarcodeDecoder(): Promise<void> {}
