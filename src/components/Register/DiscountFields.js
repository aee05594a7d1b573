import {ChoiceField, FormField, MoneyField, PercentField} from 'common/forms';
import {Row} from 'common/Stack';
import {formatDiscountValue} from 'components/Promotions/formatDiscountValue';
import {useRecords} from 'hooks/useRecords';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useController, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

function SavedDiscountField({value, onChange}) {
  const localizer = useLocalization();
  const {t} = localizer;
  const discounts = useRecords('discounts')
    .filter(discount => discount.active)
    .map(({id, name, kind, value: discountValue}) => ({
      discountId: id,
      name,
      kind,
      value: discountValue,
    }));
  if (discounts.length === 0) {
    return null;
  }
  return (
    <ChoiceField
      label={t('register.savedDiscounts')}
      options={[
        {value: null, label: t('common.none')},
        ...discounts.map(discount => ({
          value: discount.discountId,
          label: `${discount.name} · ${formatDiscountValue(
            discount,
            localizer,
          )}`,
        })),
      ]}
      value={value?.discountId ?? null}
      onChange={id =>
        onChange(discounts.find(({discountId}) => discountId === id) ?? null)
      }
    />
  );
}

function TypedDiscountFields({form}) {
  const {t, currencySymbol, formatPercent} = useLocalization();
  const {store} = useShop();
  const kind = useWatch({control: form.control, name: 'kind'});
  return (
    <Row gap={12} align="flex-start">
      <FormField
        form={form}
        name="kind"
        component={ChoiceField}
        label={t('register.discountKind')}
        options={[
          {value: 'percent', label: '%'},
          {value: 'amount', label: currencySymbol},
        ]}
      />
      <FormField
        key={kind}
        form={form}
        name={kind}
        component={kind === 'percent' ? PercentField : MoneyField}
        label={t('common.discount')}
        hint={t('register.discountHint', {
          limit: formatPercent(store.discountLimit),
        })}
        onSubmitEditing={form.submit}
        style={styles.value}
      />
    </Row>
  );
}

/** The fields for the values of discountForm. */
export function DiscountFields({form}) {
  const {field} = useController({control: form.control, name: 'savedDiscount'});

  function chooseSavedDiscount(discount) {
    // The typed values are hidden from here on, so they must not fail validation.
    form.setValue('percent', null);
    form.setValue('amount', null);
    field.onChange(discount);
  }

  return (
    <>
      <SavedDiscountField value={field.value} onChange={chooseSavedDiscount} />
      {!field.value && <TypedDiscountFields form={form} />}
    </>
  );
}

const styles = StyleSheet.create({value: {flex: 1}});
