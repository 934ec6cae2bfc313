import assert from 'node:assert/strict';
import { it } from 'node:test';

import fc from 'fast-check';

import { jsonMembers } from '../src/json-members.ts';

const payloadOf = (body) => jsonMembers(Buffer.from(body), ['payload']).payload?.toString();

function outcomeOf(read) {
  try {
    return { value: read() };
  } catch {
    return 'refused';
  }
}

it('agrees with JSON.parse on whole and on garbled texts', () => {
  const value = fc.jsonValue({ stringUnit: 'binary' });
  const garbling = fc.tuple(fc.nat(), fc.nat(1), fc.constantFrom('', ...'"\\{}[],:0-.e \n\0\u00a0'));
  const property = fc.property(value, value, fc.nat(2), garbling, (other, payload, indent, [place, cut, added]) => {
    const whole = JSON.stringify({ other: { payload: other }, payload }, null, indent);
    const at = place % (whole.length + 1);
    const text = (whole.slice(0, at) + added + whole.slice(at + cut)).toWellFormed();
    const found = outcomeOf(() => payloadOf(text));
    assert.deepEqual(
      found === 'refused' ? found : { value: found.value && JSON.parse(found.value) },
      outcomeOf(() => JSON.parse(text).payload),
    );
  });
  fc.assert(property, { seed: 6, numRuns: 3_000 });
});

it('reads megabytes of escapes, and refuses endless nesting', () => {
  const escapes = JSON.stringify('\n'.repeat(4_000_000));
  assert.equal(payloadOf(`{"payload":${escapes}}`), escapes);
  assert.throws(() => payloadOf(`{"payload":${'['.repeat(1_000_000)}`), { statusCode: 400 });
});
