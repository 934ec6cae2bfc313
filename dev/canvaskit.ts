import { cpSync } from 'node:fs';
import path from 'node:path';

/** In a browser, Skia loads its WebAssembly from the site's root. */
export function publishCanvasKit(): void {
  cpSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), path.join(__dirname, 'public/canvaskit.wasm'));
}
