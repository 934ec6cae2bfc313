import fc from 'fast-check';

import { create, smallHome } from '../../../test/records/changes';
import { readBackup, recordsOfProperties, writeBackup } from './backup';

const toRecord = ({ type, id, fields }) => ({ type, id, schema: 1, data: fields });
const content = { propertyId: 'property', records: smallHome().map(toRecord) };

it('gives back what went in, with types and fields that this release does not know', () => {
  const property = fc.property(fc.jsonValue({ stringUnit: 'binary' }), (value) => {
    const records = [...content.records, { type: 'note', id: 'n', schema: 1, data: { value } }];
    const sent = JSON.stringify(writeBackup({ ...content, records }));
    expect(JSON.stringify(readBackup(JSON.parse(sent)).records)).toBe(JSON.stringify(records));
  });
  fc.assert(property, { seed: 6 });
});

it('refuses a backup in which any one letter or digit has changed', () => {
  const text = JSON.stringify(writeBackup(content));
  const damaged = [...text.matchAll(/null|true|\w/g)]
    .filter(([match]) => match.length === 1)
    .map(({ index }) => text.slice(0, index) + (text[index] === '7' ? '8' : '7') + text.slice(index + 1));
  expect(damaged.length).toBeGreaterThan(500);
  expect(damaged.filter((each) => typeof readBackup(JSON.parse(each)) !== 'string')).toEqual([]);
});

it.each([
  ['nothing', undefined, 'damagedBackup'],
  ['no property', writeBackup({ ...content, records: content.records.slice(1) }), 'damagedBackup'],
  ['a later format', { format: 2 }, 'newerBackup'],
  ['later records', writeBackup({ ...content, records: [{ ...content.records[0], schema: 2 }] }), 'newerBackup'],
])('refuses a backup with %s', (_, payload, problem) => {
  expect(readBackup(payload)).toBe(problem);
});

it('tells one property’s records from another’s, rooms by their floor', () => {
  const second = [
    create.property('second'),
    create.floor('attic', { propertyId: 'second' }),
    create.room('loft', { floorId: 'attic' }),
  ];
  const picked = recordsOfProperties([...content.records, ...second.map(toRecord)], ['second']);
  expect(picked.map(({ id }) => id)).toEqual(['setting', 'second', 'attic', 'loft']);
});
