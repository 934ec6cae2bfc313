import { Refusal } from './refusal.ts';

const MAX_DEPTH = 100;

const SPACE = /[ \t\n\r]*/y;
const PLAIN_TEXT = /[ !#-[\]-\uffff]*/y;
const ESCAPE = /\\(?:["\\/bfnrt]|u[\da-fA-F]{4})/y;
const SCALAR = /-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][+-]?\d+)?|true|false|null/y;

/**
 * Checks that a text is one JSON object, and returns the named members as JSON text.
 * `JSON.parse` would build every value, which for a backup takes up to twenty times its size in memory.
 */
export function jsonMembers(text: string, names: readonly string[]): Partial<Record<string, string>> {
  const members: Record<string, string> = {};
  let at = 0;

  function refuse(): never {
    throw new Refusal('invalid', { message: `The body is not a JSON object, or is nested too deeply, at ${at}.` });
  }

  function pass(pattern: RegExp): void {
    pattern.lastIndex = at;
    if (!pattern.test(text)) refuse();
    at = pattern.lastIndex;
  }

  function takes(mark: string): boolean {
    if (text.charCodeAt(at) <= 0x20) pass(SPACE);
    if (text[at] !== mark) return false;
    at += 1;
    return true;
  }

  function takesString(): boolean {
    if (!takes('"')) return false;
    for (pass(PLAIN_TEXT); text[at] !== '"'; pass(PLAIN_TEXT)) pass(ESCAPE);
    return takes('"');
  }

  function passItems(closing: string, passItem: (depth: number) => void, depth: number): void {
    if (depth > MAX_DEPTH) refuse();
    if (takes(closing)) return;
    do passItem(depth);
    while (takes(','));
    if (!takes(closing)) refuse();
  }

  function passMember(depth: number): void {
    const nameStart = at;
    if (!takesString() || !takes(':')) refuse();
    const valueStart = at;
    passValue(depth);
    if (depth > 0) return;
    const name = JSON.parse(text.slice(nameStart, valueStart - 1)) as string;
    if (names.includes(name)) members[name] = text.slice(valueStart, at).trimStart();
  }

  function passValue(depth: number): void {
    if (takes('{')) passItems('}', passMember, depth + 1);
    else if (takes('[')) passItems(']', passValue, depth + 1);
    else if (!takesString()) pass(SCALAR);
  }

  if (!takes('{')) refuse();
  passItems('}', passMember, 0);
  pass(SPACE);
  if (at < text.length) refuse();
  return members;
}
