import { LIMITS } from '@domaplan/records';

/** A name as it is stored: on one line, with single spaces and no control characters. */
export function cleanName(typed: string): string {
  return typed
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Length counts code points, so that an emoji is never cut in half. */
export function nameProblem(typed: string): 'nameEmpty' | 'nameTooLong' | null {
  const { length } = [...cleanName(typed)];
  if (length === 0) return 'nameEmpty';
  return length > LIMITS.nameLength ? 'nameTooLong' : null;
}

/** Fits a name that came from a hub, where nobody can be asked to shorten it. */
export function fitName(name: string): string {
  return [...cleanName(name)].slice(0, LIMITS.nameLength).join('').trim();
}
