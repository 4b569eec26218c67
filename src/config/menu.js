import { hasRole, STAFF_ROLES } from '../domain/roles';

const ROLE_TAB_COUNT = 2;

/** The groups of More, in order. A group's title is `menu.groups.<group>`. */
const GROUPS = ['purchasing', 'stock', 'reports', 'setUp'];

/** The screens of the tab navigator, by priority. The first two that a member may open get a tab. */
const SECTIONS = [
  {
    route: 'Approvals',
    labelKey: 'menu.approvals',
    icon: 'check-decagram-outline',
    group: 'purchasing',
    roles: ['approver'],
  },
  {
    route: 'Catalogue',
    labelKey: 'menu.catalogue',
    icon: 'storefront-outline',
    group: 'purchasing',
    roles: STAFF_ROLES,
    tabRoles: ['requester', 'admin'],
  },
  {
    route: 'Orders',
    labelKey: 'menu.orders',
    icon: 'receipt-text-outline',
    group: 'purchasing',
    roles: STAFF_ROLES,
    tabRoles: ['requester', 'approver', 'storekeeper'],
  },
  {
    route: 'Stock',
    labelKey: 'menu.stock',
    icon: 'warehouse',
    group: 'stock',
    roles: STAFF_ROLES,
    tabRoles: ['storekeeper'],
  },
  {
    route: 'MasterData',
    labelKey: 'menu.masterData',
    icon: 'database-edit-outline',
    group: 'setUp',
    roles: ['admin'],
  },
  {
    route: 'Inbox',
    labelKey: 'menu.inbox',
    icon: 'inbox-arrow-down-outline',
    group: 'purchasing',
    roles: ['supplier'],
  },
  {
    route: 'Invoices',
    labelKey: 'menu.invoices',
    icon: 'file-document-outline',
    group: 'purchasing',
    roles: ['approver', 'admin', 'supplier'],
    tabRoles: ['supplier'],
  },
];

/** Further entries of More. They open on the stack. */
const TOOLS = [
  {
    route: 'CustomerNumbers',
    labelKey: 'menu.customerNumbers',
    icon: 'card-account-details-outline',
    group: 'purchasing',
    roles: ['requester', 'admin'],
  },
  {
    route: 'Deliveries',
    labelKey: 'menu.deliveries',
    icon: 'truck-delivery-outline',
    group: 'stock',
    roles: STAFF_ROLES,
  },
  {
    route: 'Transfers',
    labelKey: 'menu.transfers',
    icon: 'swap-horizontal-bold',
    group: 'stock',
    roles: STAFF_ROLES,
  },
  {
    route: 'Counts',
    labelKey: 'menu.counts',
    icon: 'clipboard-list-outline',
    group: 'stock',
    roles: ['storekeeper', 'approver', 'admin'],
  },
  {
    route: 'LabelPrint',
    labelKey: 'menu.labels',
    icon: 'qrcode',
    group: 'stock',
    roles: ['storekeeper', 'admin'],
  },
  {
    route: 'Transactions',
    labelKey: 'menu.transactions',
    icon: 'chart-box-outline',
    group: 'reports',
    roles: STAFF_ROLES,
  },
  {
    route: 'PriceChanges',
    labelKey: 'menu.priceChanges',
    icon: 'tag-arrow-up-outline',
    group: 'reports',
    roles: STAFF_ROLES,
  },
  {
    route: 'StockReports',
    labelKey: 'menu.stockReports',
    icon: 'chart-donut',
    group: 'reports',
    roles: ['storekeeper', 'approver', 'admin'],
  },
  {
    route: 'TemperatureLog',
    labelKey: 'menu.temperatureLog',
    icon: 'thermometer',
    group: 'reports',
    roles: STAFF_ROLES,
  },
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
  const moreEntries = [...sections.filter((section) => !tabs.includes(section)), ...TOOLS.filter(isAllowed)];
  return {
    isStaff: hasRole(membership, ...STAFF_ROLES),
    sections,
    tabs,
    moreGroups: GROUPS.map((name) => ({
      name,
      entries: moreEntries.filter(({ group }) => group === name),
    })).filter(({ entries }) => entries.length > 0),
  };
}
