import { getCategory } from '../../core/merchants/categories.js';
import { CATEGORY_ICONS } from './category-icons.js';

/** The category label, glyph and theme colour that stand for a merchant everywhere. */
export function getMerchantAppearance(merchant) {
  const { label, icon } = getCategory(merchant.category);
  return {
    label,
    icon: CATEGORY_ICONS[icon],
    color: merchant.acceptsLightning ? 'lightning' : 'onchain',
  };
}
