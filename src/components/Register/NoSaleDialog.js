import {shortTextField} from '@tillwell/core';
import {FormDialog, FormField, useSchemaForm} from 'common/forms';
import {showToast} from 'common/toasts';
import {useServiceMutation} from 'hooks/useService';
import {useLocalization} from 'localization';
import {useDispatch} from 'react-redux';
import {drawerOpenRequested} from 'store/printing/slice';
import {z} from 'zod';

const noSaleSchema = z.object({reason: shortTextField});

export function NoSaleDialog({onClose}) {
  const {t} = useLocalization();
  const dispatch = useDispatch();
  const {mutateAsync: recordNoSale} = useServiceMutation(
    'sales',
    'recordNoSale',
  );
  const form = useSchemaForm({
    schema: noSaleSchema,
    defaultValues: {reason: ''},
    async onSubmit(values) {
      await recordNoSale(values);
      dispatch(drawerOpenRequested());
      showToast(t('register.noSaleRecorded'));
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title={t('register.noSale')}
      subtitle={t('register.noSaleMessage')}
      submitTitle={t('register.openDrawer')}
      onClose={onClose}>
      <FormField
        form={form}
        name="reason"
        isOptional
        label={t('register.reason')}
        placeholder={t('register.reasonPlaceholder')}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
