import { Asset } from 'expo-asset';
import readerModule from 'zxing-wasm/reader/zxing_reader.wasm';

/** expo-camera's reader would fetch its WebAssembly from a CDN; this serves it from our own export. */
export async function prepareQrReader(): Promise<void> {
  // expo-camera imports it dynamically. A static import here would put it in every page's bundle.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerModule).uri } });
}
