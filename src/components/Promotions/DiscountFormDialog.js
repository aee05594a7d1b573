import {
  percentField,
  positiveAmountField,
  RECORD_INPUT_SCHEMAS,
} from '@tillwell/core';
import {
  ChoiceField,
  FormField,
  MoneyField,
  PercentField,
  SwitchField,
} from 'common/forms';
import {NameField} from 'components/Records/ContactFields';
import {RecordFormDialog} from 'components/Records/RecordFormDialog';
import {useLocalization} from 'localization';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';

const NEW_DISCOUNT = {name: '', kind: 'percent', value: null, active: true};
const FIELDS_BY_KIND = {percent: PercentField, amount: MoneyField};

// Each kind checks its value with its own field, so the message fits what was typed.
const {shape} = RECORD_INPUT_SCHEMAS.discounts;
const discountFormSchema = z.discriminatedUnion('kind', [
  z.object({...shape, kind: z.literal('percent'), value: percentField}),
  z.object({...shape, kind: z.literal('amount'), value: positiveAmountField}),
]);

function ValueFields({form}) {
  const {t} = useLocalization();
  const kind = useWatch({control: form.control, name: 'kind'});

  // The value is cleared, since 10 percent would read as 10 minor units.
  function changeKind(nextKind) {
    if (nextKind !== kind) {
      form.setValue('kind', nextKind, {shouldDirty: true});
      form.setValue('value', null);
    }
  }

  return (
    <>
      <ChoiceField
        label={t('promotions.discounts.kind')}
        options={Object.keys(FIELDS_BY_KIND).map(value => ({
          value,
          label: t(`promotions.discounts.kinds.${value}`),
        }))}
        value={kind}
        onChange={changeKind}
      />
      <FormField
        form={form}
        name="value"
        component={FIELDS_BY_KIND[kind]}
        label={t('promotions.discounts.value')}
      />
    </>
  );
}

export function DiscountFormDialog({record, onClose}) {
  const {t} = useLocalization();
  return (
    <RecordFormDialog
      table="discounts"
      textKey="promotions.discounts"
      schema={discountFormSchema}
      record={record}
      newValues={NEW_DISCOUNT}
      onClose={onClose}>
      {form => (
        <>
          <NameField form={form} autoFocus={!record} />
          <ValueFields form={form} />
          <FormField
            form={form}
            name="active"
            component={SwitchField}
            label={t('promotions.statuses.active')}
            hint={t('promotions.discounts.activeHint')}
          />
        </>
      )}
    </RecordFormDialog>
  );
}
