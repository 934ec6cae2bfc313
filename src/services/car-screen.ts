import type { Unsubscribe } from '@/lib/emitter';

export type CarItem = {
  id: string;
  name: string;
  status: string;
  /** Shows the state too. `uri` is a PNG as a data URI. */
  picture: { uri: string; width: number; height: number; scale: number };
};

/** A grid, or with no items a message in its place. */
export type CarView = { title: string; items: CarItem[] } | { title: string; heading: string; message: string };

/** With no `action` there is nothing to agree to. */
export type CarPrompt = { title: string; message: string; action?: string; dismiss: string };

export type CarScreen = {
  /** The most that the platform shows in a grid. */
  maxItems: number;
  /** Also tells at once of a car that is already connected. */
  onConnection(listener: (connected: boolean) => void): void;
  onPress(listener: (itemId: string) => void): Unsubscribe;
  show(view: CarView): void;
  /** Resolves with whether the driver agreed. A later prompt takes its place. */
  prompt(prompt: CarPrompt): Promise<boolean>;
};
