import { screen } from '@testing-library/react-native';

import { CATALOG_MODELS, getCatalogModelName } from '@/entities/vehicle';
import { resources } from '@/shared/i18n/resources';

const TEXT_PROPS = [
  'children',
  'placeholder',
  'aria-label',
  'accessibilityLabel',
  'accessibilityHint',
];

/** `source` is a string or a tree of strings. Placeholders are left out. */
function listWords(source) {
  if (typeof source !== 'string') return Object.values(source).flatMap(listWords);
  return (
    source
      .replace(/{{\w+}}/g, ' ')
      .toLowerCase()
      .match(/\p{L}{2,}/gu) ?? []
  );
}

const ENGLISH_WORDS = new Set(listWords(resources.en));
const GERMAN_WORDS = new Set(listWords([resources.de, CATALOG_MODELS.map(getCatalogModelName)]));

/** Returns the rendered words, accessibility text included, that only the English strings use. */
export function listRenderedEnglishWords() {
  const texts = screen.root
    .findAll((element) => typeof element.type === 'string')
    .flatMap((element) => TEXT_PROPS.flatMap((name) => element.props[name]))
    .filter((value) => typeof value === 'string');
  return listWords(texts).filter((word) => ENGLISH_WORDS.has(word) && !GERMAN_WORDS.has(word));
}
