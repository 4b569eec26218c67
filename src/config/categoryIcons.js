/** Keyed by a category's `icon`. */
export const CATEGORY_ICONS = {
  general: { icon: 'package-variant-closed', tone: 'primary' },
  dairy: { icon: 'cheese', tone: 'warning' },
  meat: { icon: 'food-steak', tone: 'danger' },
  fish: { icon: 'fish', tone: 'primary' },
  produce: { icon: 'carrot', tone: 'success' },
  bakery: { icon: 'baguette', tone: 'accent' },
  pantry: { icon: 'barley', tone: 'warning' },
  frozen: { icon: 'snowflake', tone: 'primary' },
  coffee: { icon: 'coffee-outline', tone: 'accent' },
  softDrinks: { icon: 'bottle-soda-classic-outline', tone: 'primary' },
  beer: { icon: 'glass-mug-variant', tone: 'warning' },
  wine: { icon: 'glass-wine', tone: 'danger' },
  spirits: { icon: 'glass-cocktail', tone: 'info' },
  cleaning: { icon: 'spray-bottle', tone: 'success' },
  linen: { icon: 'bed-outline', tone: 'info' },
  amenities: { icon: 'lotion-outline', tone: 'info' },
  disposables: { icon: 'paper-roll-outline', tone: 'secondary' },
  maintenance: { icon: 'wrench-outline', tone: 'secondary' },
};

export function getCategoryIcon(category) {
  return CATEGORY_ICONS[category?.icon] ?? CATEGORY_ICONS.general;
}
