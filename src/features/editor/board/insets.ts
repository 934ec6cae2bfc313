import type { Insets } from '@/domain/plan/camera';

/** What the editor's bars cover of its board, above the home bar. The sides leave room for a thumb. */
export const EDITOR_INSETS = { top: 26, right: 10, bottom: 234, left: 10 } satisfies Insets;

/** Room for the lengths around an outline. */
export const SETUP_INSETS: Insets = { top: 24, right: 14, bottom: 64, left: 14 };
