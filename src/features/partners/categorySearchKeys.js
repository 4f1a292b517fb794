import { resources } from '../../locales/resources';
import { buildSearchKey } from '../../utils/search';

function buildCategorySearchKey(category) {
  const texts = Object.values(resources).flatMap(({ common, partners }) => [
    ...Object.values(partners.categories[category] ?? common.merchantCategories[category]),
    partners.keywords[category],
  ]);
  return buildSearchKey(texts.join(' '));
}

/** Each category's names and everyday synonyms, in every language at once. */
export const SEARCH_KEY_BY_CATEGORY = Object.fromEntries(
  Object.keys(resources.en.partners.keywords).map((category) => [
    category,
    buildCategorySearchKey(category),
  ]),
);
