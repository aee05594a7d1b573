import {DomainError} from './errors.js';

/** In ascending order of rights. */
export const ROLES = ['cashier', 'manager', 'owner'];

const MINIMUM_ROLES = {
  sell: 'cashier',
  addCustomer: 'cashier',
  runShift: 'cashier',
  approveDiscount: 'manager',
  refund: 'manager',
  trashOrder: 'manager',
  viewReports: 'manager',
  viewCosts: 'manager',
  manageProducts: 'manager',
  manageStock: 'manager',
  editCustomers: 'manager',
  resolveReviews: 'manager',
  manageUsers: 'owner',
  manageLocations: 'owner',
  manageSuppliers: 'owner',
  managePromotions: 'owner',
  manageSettings: 'owner',
  transferData: 'owner',
  manageDevices: 'owner',
};

export function hasPermission(role, permission) {
  const minimumRole = MINIMUM_ROLES[permission];
  if (!minimumRole) {
    throw new Error(`Unknown permission "${permission}"`);
  }
  return ROLES.indexOf(role) >= ROLES.indexOf(minimumRole);
}

/** False for a missing, archived or deleted record. */
export function isActiveRecord(record) {
  return Boolean(record) && !record.archived && record.deletedAt === null;
}

export function assertPermission(user, permission) {
  if (!isActiveRecord(user) || !hasPermission(user.role, permission)) {
    throw new DomainError(
      'forbidden',
      `User ${user?.id} lacks permission "${permission}"`,
      {permission},
    );
  }
}

export function hasActiveOwner(users) {
  return users.some(user => user.role === 'owner' && isActiveRecord(user));
}
