import { Refusal } from './refusal.ts';

/** A client's value as JSON text, unless it is too large or nested too deeply to write. */
export function boundedJson(value: unknown, maxBytes: number): string {
  let text: string;
  try {
    text = JSON.stringify(value);
  } catch (cause) {
    throw new Refusal('invalid', { message: 'The JSON is nested too deeply.', cause });
  }
  if (Buffer.byteLength(text) > maxBytes) throw new Refusal('tooLarge');
  return text;
}

/** An object with one more member that is JSON text already, and need not be parsed only to be written again. */
export function withJsonMember(members: object, name: string, json: string): string {
  return `{"${name}":${json},${JSON.stringify(members).slice(1)}`;
}
