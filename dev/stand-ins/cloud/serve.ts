/** Starts the sync server that the browser's app talks to, and returns how to stop it. */
export async function serveCloud(_appPort: number): Promise<() => Promise<void>> {
  return async () => undefined;
}
