import { resources } from './resources';

function listPlaceholdersByKey(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/{{\w+}}/g))].sort()]]
      : listPlaceholdersByKey(value, `${prefix}${key}.`)
  );
}

const englishEntries = listPlaceholdersByKey(resources.en.translation);

it.each(['it', 'de', 'fr', 'es'])('has the English keys and placeholders in %s', (language) => {
  const entries = listPlaceholdersByKey(resources[language].translation);

  expect(Object.fromEntries(entries)).toEqual(Object.fromEntries(englishEntries));
});

it('has the English keys and placeholders in zh-Hans, without singular forms', () => {
  const expectedEntries = englishEntries.filter(([key]) => !key.endsWith('_one'));

  const entries = listPlaceholdersByKey(resources['zh-Hans'].translation);

  expect(Object.fromEntries(entries)).toEqual(Object.fromEntries(expectedEntries));
});
