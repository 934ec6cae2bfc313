import { isDeepStrictEqual } from 'node:util';

const ordered = (value: unknown): unknown => (Array.isArray(value) ? [...value].sort() : value);

/** Prints the result and goes on, so that one run shows every fault. The order of a list does not count. */
export function check(claim: string, found: unknown, expected: unknown = true): void {
  if (isDeepStrictEqual(ordered(found), ordered(expected))) return console.log(`  ✓ ${claim}`);
  console.error(
    `  ✗ ${claim}\n      expected ${JSON.stringify(ordered(expected))}\n      found    ${JSON.stringify(ordered(found))}`,
  );
  process.exitCode = 1;
}
