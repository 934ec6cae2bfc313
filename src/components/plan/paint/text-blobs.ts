import { type SkFont, Skia, type SkTextBlob } from '@shopify/react-native-skia';

import { release } from './release';

export type TextBlobCache = {
  /** `fontKey` must identify `font`. */
  getBlob(text: string, font: SkFont, fontKey: string): SkTextBlob;
  /** Releases the blobs that `getBlob` has not returned since the previous eviction. */
  evictUnused(): void;
  dispose(): void;
};

/** Skia caches glyph vertices by blob identity, so reusing a blob makes both recording and rendering cheaper. */
export function createTextBlobCache(): TextBlobCache {
  const blobs = new Map<string, SkTextBlob>();
  const usedKeys = new Set<string>();
  return {
    getBlob: (text, font, fontKey) => {
      const key = `${fontKey}:${text}`;
      const blob = blobs.get(key) ?? Skia.TextBlob.MakeFromText(text, font);
      blobs.set(key, blob);
      usedKeys.add(key);
      return blob;
    },
    evictUnused: () => {
      for (const [key, blob] of blobs) {
        if (usedKeys.has(key)) continue;
        release(blob);
        blobs.delete(key);
      }
      usedKeys.clear();
    },
    dispose: () => blobs.forEach(release),
  };
}
