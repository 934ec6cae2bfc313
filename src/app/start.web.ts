import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import type { Services } from '@/services/services';

import type * as Launch from './launch';

export function start(services: Services, tooling?: Launch.Tooling): void {
  void LoadSkiaWeb({ locateFile: (file: string) => `/${file}` }).then(() => {
    // Skia's web module takes hold of CanvasKit as it is imported, so the app is loaded only now.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require('./launch') as typeof Launch).launch(services, tooling);
  });
}
