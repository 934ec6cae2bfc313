import type { Disposable } from './release';

/** CanvasKit's objects live in WebAssembly memory, which the garbage collector does not see. */
export function release(object: Disposable): void {
  object.dispose();
}
