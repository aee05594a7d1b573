import {
  ChoiceField,
  FieldRow,
  FormField,
  IntegerField,
  MoneyField,
  PercentField,
  SwitchField,
} from 'common/forms';
import {CodeField} from 'components/Records/CodeField';
import {RecordSelectField} from 'components/Records/RecordSelectField';
import {SupplierFormDialog} from 'components/Suppliers/SupplierFormDialog';
import {usePermission, useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useWatch} from 'react-hook-form';
import {CategoryFormDialog} from './CategoryFormDialog';
import {TAX_MODES} from './productForm';

export function PriceFields({form}) {
  const {t} = useLocalization();
  const {store} = useShop();
  const isPriceAsked = useWatch({control: form.control, name: 'isPriceAsked'});
  return (
    <>
      <FieldRow>
        {!isPriceAsked && (
          <FormField
            form={form}
            name="price"
            component={MoneyField}
            label={t('inventory.price')}
            hint={store.isTaxInclusive && t('inventory.priceIncludesTax')}
          />
        )}
        <FormField
          form={form}
          name="cost"
          component={MoneyField}
          label={t('inventory.cost')}
          isOptional
        />
      </FieldRow>
      <FormField
        form={form}
        name="isPriceAsked"
        component={SwitchField}
        label={t('inventory.isPriceAsked')}
      />
    </>
  );
}

export function TaxFields({form}) {
  const {t, formatPercent} = useLocalization();
  const {store} = useShop();
  const taxMode = useWatch({control: form.control, name: 'taxMode'});
  return (
    <>
      <FormField
        form={form}
        name="taxMode"
        component={ChoiceField}
        label={t('common.tax')}
        options={TAX_MODES.map(mode => ({
          value: mode,
          label: t(`inventory.taxModes.${mode}`, {
            rate: formatPercent(store.taxRate),
          }),
        }))}
      />
      {taxMode === 'own' && (
        <FormField
          form={form}
          name="taxRate"
          component={PercentField}
          label={t('inventory.taxRate')}
        />
      )}
    </>
  );
}

export function StockFields({form}) {
  const {t} = useLocalization();
  const {location} = useShop();
  return (
    <FieldRow>
      <FormField
        form={form}
        name="stock"
        component={IntegerField}
        label={t('inventory.stock')}
        hint={t('inventory.stockHint', {location: location.name})}
        placeholder="0"
        isSigned
      />
      <FormField
        form={form}
        name="reorderLevel"
        component={IntegerField}
        label={t('inventory.reorderLevel')}
        hint={t('inventory.reorderLevelHint')}
        placeholder="0"
      />
    </FieldRow>
  );
}

export function CodeFields({form}) {
  const {t} = useLocalization();
  return (
    <FieldRow>
      <FormField
        form={form}
        name="barcode"
        component={CodeField}
        label={t('inventory.barcode')}
        scanTitle={t('inventory.scanTitle')}
        isOptional
      />
      <FormField
        form={form}
        name="sku"
        label={t('inventory.sku')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FieldRow>
  );
}

export function GroupingFields({form, actorId}) {
  const {t} = useLocalization();
  const canAddSupplier = usePermission('manageSuppliers');
  return (
    <FieldRow>
      <FormField
        form={form}
        name="categoryId"
        component={RecordSelectField}
        table="categories"
        actorId={actorId}
        label={t('inventory.category')}
        noneLabel={t('inventory.noCategory')}
        addLabel={t('inventory.categories.add')}
        AddDialog={CategoryFormDialog}
      />
      <FormField
        form={form}
        name="supplierId"
        component={RecordSelectField}
        table="suppliers"
        actorId={actorId}
        label={t('inventory.supplier')}
        noneLabel={t('inventory.noSupplier')}
        addLabel={t('suppliers.add')}
        AddDialog={canAddSupplier ? SupplierFormDialog : null}
      />
    </FieldRow>
  );
}
