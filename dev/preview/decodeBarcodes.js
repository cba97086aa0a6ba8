import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

/** Maps ZXing's formats to react-native-vision-camera's code types. */
const CODE_TYPES = {
  Code128: 'code-128',
  Code39: 'code-39',
  DataMatrix: 'data-matrix',
  EAN13: 'ean-13',
  EAN8: 'ean-8',
  ITF: 'itf',
  QRCode: 'qr',
  UPCA: 'ean-13',
  UPCE: 'upc-e',
};

// The default location is a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

function convertResult({ format, text, extra }) {
  // ZXing expands every UPC to 13 digits; a phone reports UPC-E as printed.
  const value = format === 'UPCE' ? JSON.parse(extra).UPCE : text;
  return { type: CODE_TYPES[format], value };
}

/** Resolves to the `{ type, value }` labels in `image`, a Blob or ImageData. */
export async function decodeBarcodes(image) {
  const results = await readBarcodes(image, {
    formats: Object.keys(CODE_TYPES),
  });
  return results.filter(result => result.isValid).map(convertResult);
}
