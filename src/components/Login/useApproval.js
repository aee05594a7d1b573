import {hasPermission} from '@tillwell/core';
import {useDialogs} from 'common/dialogs/context';
import {useShop} from 'hooks/useShop';
import {ApprovalDialog} from './ApprovalDialog';

/**
 * Returns `requestApproval(permission, reason)`. It resolves with the id of the
 * signed-in user if they have `permission`, else of an approver, or undefined.
 */
export function useApproval() {
  const {user} = useShop();
  const {openDialog} = useDialogs();
  return async (permission, reason) =>
    hasPermission(user.role, permission)
      ? user.id
      : openDialog(ApprovalDialog, {permission, reason});
}
