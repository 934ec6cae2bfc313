import { TRANSLATIONS } from '.';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** A singular may spell its count out. */
const placeholders = (key, text) =>
  [...new Set(text.match(/{{\w+}}/g))].filter((name) => !(key.endsWith('_one') && name === '{{count}}')).sort();

const outline = (language) =>
  Object.fromEntries(flatten(TRANSLATIONS[language]).map(([key, text]) => [key, placeholders(key, text)]));

test.each(['fr', 'es', 'de', 'it'])('%s has the keys and placeholders of English', (language) => {
  expect(outline(language)).toEqual(outline('en'));
});

test('no text is empty', () => {
  expect(flatten(TRANSLATIONS).filter(([, text]) => text.trim() === '')).toEqual([]);
});
