import {
  ChoiceField,
  FieldRow,
  FormDialog,
  FormField,
  IntegerField,
  SwitchField,
  useSchemaForm,
} from 'common/forms';
import {showToast} from 'common/toasts';
import {useServiceMutation} from 'hooks/useService';
import {useLocalization} from 'localization';
import {useDispatch} from 'react-redux';
import {
  DEFAULT_PRINTER,
  PAPERS,
  printerSchema,
} from 'services/printing/schemas';
import {retryRequested} from 'store/printing/slice';

/** `printer` is null for a new one. */
export function PrinterDialog({printer, onClose}) {
  const {t} = useLocalization();
  const dispatch = useDispatch();
  const savePrinter = useServiceMutation('printing', 'savePrinter');
  const form = useSchemaForm({
    schema: printerSchema,
    defaultValues: printer ?? DEFAULT_PRINTER,
    async onSubmit(values) {
      await savePrinter.mutateAsync({values});
      dispatch(retryRequested());
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      width={600}
      title={t('printers.title')}
      onClose={onClose}>
      <FieldRow>
        <FormField
          form={form}
          name="host"
          label={t('printers.host')}
          hint={t('printers.addressHint')}
          placeholder="192.168.1.50"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField
          form={form}
          name="port"
          component={IntegerField}
          label={t('printers.port')}
        />
      </FieldRow>
      <FormField
        form={form}
        name="paper"
        component={ChoiceField}
        label={t('printers.paper')}
        hint={t('printers.paperHint')}
        options={PAPERS.map(value => ({
          value,
          label: t(`printers.papers.${value}`),
        }))}
      />
      <FormField
        form={form}
        name="isAutoPrint"
        component={SwitchField}
        label={t('printers.autoPrint')}
        hint={t('printers.autoPrintHint')}
      />
      <FormField
        form={form}
        name="hasDrawer"
        component={SwitchField}
        label={t('printers.drawer')}
        hint={t('printers.drawerHint')}
      />
    </FormDialog>
  );
}
