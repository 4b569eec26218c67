import { hasRole, STAFF_ROLES } from '../domain/roles';

const ROLE_TAB_COUNT = 2;

/** The screens of the tab navigator, by priority. The first two that a member may open get a tab. */
const SECTIONS = [
  { route: 'Approvals', labelKey: 'menu.approvals', icon: 'check-decagram-outline', roles: ['approver'] },
  {
    route: 'Catalogue',
    labelKey: 'menu.catalogue',
    icon: 'storefront-outline',
    roles: STAFF_ROLES,
    tabRoles: ['requester'],
  },
  { route: 'Orders', labelKey: 'menu.orders', icon: 'receipt-text-outline', roles: STAFF_ROLES },
];

/** Further entries of More. They open on the stack. */
const TOOLS = [
  { route: 'Transactions', labelKey: 'menu.transactions', icon: 'chart-box-outline', roles: STAFF_ROLES },
  { route: 'PriceChanges', labelKey: 'menu.priceChanges', icon: 'tag-arrow-up-outline', roles: STAFF_ROLES },
];

export function isSection(route) {
  return route === 'Dashboard' || route === 'More' || SECTIONS.some((section) => section.route === route);
}

/** `tabRoles` names the roles for which a section is daily work; others get its tab only if one is free. */
export function buildMenu(membership) {
  const isAllowed = (entry) => hasRole(membership, ...entry.roles);
  const sections = SECTIONS.filter(isAllowed);
  const dailySections = sections.filter((section) =>
    hasRole(membership, ...(section.tabRoles ?? section.roles)),
  );
  const tabs = [...new Set([...dailySections, ...sections])].slice(0, ROLE_TAB_COUNT);
  return {
    sections,
    tabs,
    moreEntries: [...sections.filter((section) => !tabs.includes(section)), ...TOOLS.filter(isAllowed)],
  };
}
