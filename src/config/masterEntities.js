/** Keyed by entity: the route of its form, that route's id parameter, and its icon. */
export const MASTER_ENTITY_SCREENS = {
  article: { route: 'ArticleForm', idParam: 'articleId', icon: 'package-variant-closed', tone: 'primary' },
  supplier: { route: 'SupplierForm', idParam: 'supplierId', icon: 'truck-outline', tone: 'accent' },
  membership: { route: 'MemberForm', idParam: 'membershipId', icon: 'account-group-outline', tone: 'info' },
  location: { route: 'LocationForm', idParam: 'locationId', icon: 'map-marker-outline', tone: 'success' },
  costCentre: { route: 'CostCentreForm', idParam: 'costCentreId', icon: 'wallet-outline', tone: 'primary' },
  category: { route: 'CategoryForm', idParam: 'categoryId', icon: 'shape-outline', tone: 'primary' },
  unit: { route: 'UnitForm', idParam: 'unitId', icon: 'scale-balance', tone: 'primary' },
  organisation: { route: 'Branding', idParam: 'organisationId', icon: 'palette-outline', tone: 'primary' },
};

/** Returns the arguments of `openScreen` for a record's form. Without `id`, the form creates one. */
export function getFormRoute(entity, id) {
  const { route, idParam } = MASTER_ENTITY_SCREENS[entity];
  return [route, { [idParam]: id }];
}
