import {pinField, RECORD_INPUT_SCHEMAS, ROLES} from '@tillwell/core';
import {ChoiceField, FieldRow, FormField} from 'common/forms';
import {NameField} from 'components/Records/ContactFields';
import {RecordFormDialog} from 'components/Records/RecordFormDialog';
import {useRemovalAction} from 'components/Records/useRemovalAction';
import {useLocalization} from 'localization';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';

const NEW_USER = {name: '', role: 'cashier', pin: '', pinConfirmation: ''};
const PIN_INPUT_PROPS = {
  secureTextEntry: true,
  inputMode: 'numeric',
  autoComplete: 'off',
};

function createUserSchema(pinSchema) {
  return RECORD_INPUT_SCHEMAS.users
    .omit({pinHash: true})
    .extend({pin: pinSchema, pinConfirmation: z.string()})
    .refine(({pin, pinConfirmation}) => pin === pinConfirmation, {
      path: ['pinConfirmation'],
      error: 'pinMismatch',
    });
}

const newUserSchema = createUserSchema(pinField);
// An empty PIN keeps the stored one.
const existingUserSchema = createUserSchema(
  z
    .string()
    .refine(pin => pin === '' || pinField.safeParse(pin).success, 'invalidPin'),
);

function RoleField({form}) {
  const {t} = useLocalization();
  const role = useWatch({control: form.control, name: 'role'});
  return (
    <FormField
      form={form}
      name="role"
      component={ChoiceField}
      label={t('staff.users.role')}
      hint={t(`staff.users.roleHints.${role}`)}
      options={ROLES.map(value => ({value, label: t(`common.roles.${value}`)}))}
    />
  );
}

export function UserFormDialog({record, onClose}) {
  const {t} = useLocalization();
  const removalAction = useRemovalAction({
    table: 'users',
    record,
    onRemoved: onClose,
    onRestored: onClose,
  });
  return (
    <RecordFormDialog
      table="users"
      textKey="staff.users"
      record={record}
      schema={record ? existingUserSchema : newUserSchema}
      newValues={NEW_USER}
      extraActions={[removalAction]}
      width={560}
      onClose={onClose}>
      {form => (
        <>
          <NameField form={form} autoFocus={!record} autoCapitalize="words" />
          <RoleField form={form} />
          <FieldRow>
            <FormField
              form={form}
              name="pin"
              label={t(record ? 'staff.users.newPin' : 'staff.users.pin')}
              hint={t(
                record ? 'staff.users.newPinHint' : 'staff.users.pinHint',
              )}
              {...PIN_INPUT_PROPS}
            />
            <FormField
              form={form}
              name="pinConfirmation"
              label={t('staff.users.pinConfirmation')}
              {...PIN_INPUT_PROPS}
            />
          </FieldRow>
        </>
      )}
    </RecordFormDialog>
  );
}
