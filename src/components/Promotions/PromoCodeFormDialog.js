import {addDays} from '@tillwell/core';
import {DateField, FieldRow, FormField, IntegerField} from 'common/forms';
import {RecordFormDialog} from 'components/Records/RecordFormDialog';
import {RecordSelectField} from 'components/Records/RecordSelectField';
import {useToday} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {DiscountFormDialog} from './DiscountFormDialog';

const DEFAULT_DURATION_DAYS = 30;

export function PromoCodeFormDialog({record, onClose}) {
  const {t} = useLocalization();
  const today = useToday();
  const newValues = {
    code: '',
    discountId: null,
    validFrom: today,
    validTo: addDays(today, DEFAULT_DURATION_DAYS),
    maxUses: null,
  };
  return (
    <RecordFormDialog
      table="promoCodes"
      textKey="promotions.promoCodes"
      record={record}
      newValues={newValues}
      width={560}
      onClose={onClose}>
      {form => (
        <>
          <FormField
            form={form}
            name="code"
            label={t('promotions.code')}
            hint={t('promotions.promoCodes.codeHint')}
            readOnly={Boolean(record)}
            autoFocus={!record}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormField
            form={form}
            name="discountId"
            component={RecordSelectField}
            table="discounts"
            label={t('common.discount')}
            noneLabel={t('promotions.promoCodes.chooseDiscount')}
            addLabel={t('promotions.discounts.add')}
            AddDialog={DiscountFormDialog}
          />
          <FieldRow>
            <FormField
              form={form}
              name="validFrom"
              component={DateField}
              label={t('promotions.promoCodes.validFrom')}
            />
            <FormField
              form={form}
              name="validTo"
              component={DateField}
              label={t('promotions.promoCodes.validTo')}
            />
          </FieldRow>
          <FormField
            form={form}
            name="maxUses"
            component={IntegerField}
            label={t('promotions.promoCodes.maxUses')}
            hint={t('promotions.promoCodes.maxUsesHint')}
            isOptional
          />
        </>
      )}
    </RecordFormDialog>
  );
}
