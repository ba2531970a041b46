import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import readerModule from 'zxing-wasm/reader/zxing_reader.wasm';

/** expo-camera's reader would fetch its WebAssembly from a CDN; this serves it from our own export. */
export function prepareQrReader(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerModule).uri } });
}
