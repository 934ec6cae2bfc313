/** The transports that network drivers are handed. */
export type Network = { fetch: typeof fetch };
