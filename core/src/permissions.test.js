import {assertPermission, hasPermission, ROLES} from './permissions.js';

test.each([
  ['sell', ['cashier', 'manager', 'owner']],
  ['refund', ['manager', 'owner']],
  ['trashOrder', ['manager', 'owner']],
  ['viewReports', ['manager', 'owner']],
  ['manageProducts', ['manager', 'owner']],
  ['manageUsers', ['owner']],
  ['transferData', ['owner']],
])('%s is granted to %j', (permission, expectedRoles) => {
  expect(ROLES.filter(role => hasPermission(role, permission))).toEqual(
    expectedRoles,
  );
});

test('an archived owner has no permission', () => {
  expect(() =>
    assertPermission({role: 'owner', archived: true, deletedAt: null}, 'sell'),
  ).toThrow('lacks permission');
});
