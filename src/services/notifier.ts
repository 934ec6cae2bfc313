/** Local notifications. No call rejects. */
export type Notifier = {
  /** Shows the system's question, if the owner has never been asked. */
  askPermission(): Promise<void>;
  /** Resolves with an id for `cancel`; without permission it does nothing, and resolves with null. */
  schedule(title: string, body: string, when: Date): Promise<string | null>;
  /** Withdraws a notification, whether it is waiting or showing. */
  cancel(id: string): Promise<void>;
};
