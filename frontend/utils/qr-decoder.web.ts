import decoderAddress from 'zxing-wasm/reader/zxing_reader.wasm';

/** Has to finish before the camera starts, or expo-camera would fetch its decoder from a CDN. */
export async function loadQrDecoder(): Promise<true> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoderAddress } });
  return true;
}
