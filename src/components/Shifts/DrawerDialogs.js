import {FormDialog, FormField, MoneyField, useSchemaForm} from 'common/forms';
import {useServiceMutation} from 'hooks/useService';
import {useLocalization} from 'localization';
import {useDispatch} from 'react-redux';
import {cashMovementSchema, shiftOpeningSchema} from 'services/shifts/schemas';
import {drawerOpenRequested} from 'store/printing/slice';

/** Closes with the id of the new shift. */
export function OpenShiftDialog({onClose}) {
  const {t} = useLocalization();
  const {mutateAsync: openShift} = useServiceMutation('shifts', 'openShift');
  const form = useSchemaForm({
    schema: shiftOpeningSchema,
    defaultValues: {openingFloat: null},
    onSubmit: async values => onClose(await openShift(values)),
  });
  return (
    <FormDialog
      form={form}
      title={t('shifts.openShift')}
      submitTitle={t('shifts.openShift')}
      onClose={onClose}>
      <FormField
        form={form}
        name="openingFloat"
        component={MoneyField}
        label={t('shifts.drawerLines.openingFloat')}
        hint={t('shifts.floatHint')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}

/** `kind` is 'pay_in' or 'pay_out'. */
export function CashMovementDialog({kind, onClose}) {
  const {t} = useLocalization();
  const dispatch = useDispatch();
  const {mutateAsync: moveCash} = useServiceMutation('shifts', 'moveCash');
  const form = useSchemaForm({
    schema: cashMovementSchema,
    defaultValues: {amount: null, reason: ''},
    async onSubmit(values) {
      await moveCash({kind, ...values});
      dispatch(drawerOpenRequested());
      onClose();
    },
  });
  const title = t(`shifts.${kind}.title`);
  return (
    <FormDialog form={form} title={title} submitTitle={title} onClose={onClose}>
      <FormField
        form={form}
        name="amount"
        component={MoneyField}
        label={t('shifts.amount')}
        autoFocus
      />
      <FormField
        form={form}
        name="reason"
        label={t('shifts.reason')}
        placeholder={t(`shifts.${kind}.example`)}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
