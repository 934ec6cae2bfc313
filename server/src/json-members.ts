import { isUtf8 } from 'node:buffer';

import { Refusal } from './refusal.ts';

const MAX_DEPTH = 100;

const SPACE = /[ \t\n\r]*/y;
const PLAIN_TEXT = /[ !#-[\]-\xff]*/y;
const ESCAPE = /\\(?:["\\/bfnrt]|u[\da-fA-F]{4})/y;
const SCALAR = /-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][+-]?\d+)?|true|false|null/y;

/**
 * Checks that a body is one JSON object, and returns the named members as the bytes that they came in.
 * `JSON.parse` would build every value, which for a backup takes up to twenty times its size in memory.
 */
export function jsonMembers(body: Buffer, names: readonly string[]): Partial<Record<string, Buffer>> {
  // One character for each byte, so that a place in the text is a place in the body.
  const text = body.toString('latin1');
  const members: Record<string, Buffer> = {};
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
    if (depth > 0) return passValue(depth);
    const name = JSON.parse(text.slice(nameStart, at - 1)) as string;
    pass(SPACE);
    const valueStart = at;
    passValue(depth);
    if (names.includes(name)) members[name] = body.subarray(valueStart, at);
  }

  function passValue(depth: number): void {
    if (takes('{')) passItems('}', passMember, depth + 1);
    else if (takes('[')) passItems(']', passValue, depth + 1);
    else if (!takesString()) pass(SCALAR);
  }

  if (!isUtf8(body) || !takes('{')) refuse();
  passItems('}', passMember, 0);
  pass(SPACE);
  if (at < text.length) refuse();
  return members;
}
