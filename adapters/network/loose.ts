/** An object as a device sent it. It is read field by field, so that one odd field spoils no other. */
export type Fields = Record<string, unknown>;

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export const asFields = (value: unknown): Fields => (isFields(value) ? value : {});

export const asList = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

export const asBoolean = (value: unknown): boolean | undefined => (typeof value === 'boolean' ? value : undefined);

/** Undefined for blank text too. */
export const asText = (value: unknown): string | undefined => (typeof value === 'string' && value.trim()) || undefined;

/** NaN for what is no number: it passes through arithmetic, and `plausible` leaves it out. */
export const asNumber = (value: unknown): number => (typeof value === 'number' ? value : Number(asText(value)));
