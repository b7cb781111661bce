import { CATEGORY_ICON_NAMES } from '../../core/merchants/categories.js';
import { CATEGORY_ICONS } from './category-icons.js';

test('the glyphs are exactly those of the category table', () => {
  expect(Object.keys(CATEGORY_ICONS).sort()).toEqual([...CATEGORY_ICON_NAMES].sort());
});
