import {hasPermission} from '@tillwell/core';
import {ChipGroup} from 'common/Chips';
import {Dialog} from 'common/dialogs/Dialog';
import {QueryState} from 'common/States';
import {useLocalization} from 'localization';
import {useState} from 'react';
import {PinPad} from './PinPad';
import {useLoginUsers} from './useLoginUsers';

const KEYPAD_HEIGHT = 262;

function ApproverPinPad({approvers, ...pinPadProps}) {
  const {t} = useLocalization();
  const [selectedId, setSelectedId] = useState(null);
  const approver = approvers.find(({id}) => id === selectedId) ?? approvers[0];
  return (
    <>
      <ChipGroup
        label={t('login.approver')}
        options={approvers.map(({id, name}) => ({value: id, label: name}))}
        value={approver.id}
        onChange={setSelectedId}
      />
      <PinPad
        key={approver.id}
        user={approver}
        keypadHeight={KEYPAD_HEIGHT}
        {...pinPadProps}
      />
    </>
  );
}

/** Closes with the id of a user who has `permission` and entered their PIN. The session stays as it is. */
export function ApprovalDialog({permission, reason, onClose}) {
  const {t} = useLocalization();
  const {query, recordLock} = useLoginUsers();
  return (
    <Dialog
      title={t('login.approvalTitle')}
      subtitle={reason}
      width={420}
      onClose={onClose}>
      <QueryState query={query}>
        {users => (
          <ApproverPinPad
            approvers={users.filter(({role}) =>
              hasPermission(role, permission),
            )}
            onLock={recordLock}
            onVerified={onClose}
          />
        )}
      </QueryState>
    </Dialog>
  );
}
