import {optionalIdField} from '@tillwell/core';
import {FormDialog, FormField, SelectField, useSchemaForm} from 'common/forms';
import {Text} from 'common/Text';
import {useRecords} from 'hooks/useRecords';
import {useServiceMutation} from 'hooks/useService';
import {useLocalization} from 'localization';
import {z} from 'zod';

const deletionSchema = z.object({targetCategoryId: optionalIdField});

/** Asks where the products of `category` go, then deletes it. */
export function DeleteCategoryDialog({
  category: {id, name, productCount},
  onClose,
}) {
  const {t} = useLocalization();
  const otherCategories = useRecords('categories').filter(
    other => other.id !== id,
  );
  const {mutateAsync: deleteCategory} = useServiceMutation(
    'inventory',
    'deleteCategory',
  );
  const form = useSchemaForm({
    schema: deletionSchema,
    defaultValues: {targetCategoryId: null},
    async onSubmit({targetCategoryId}) {
      await deleteCategory({id, targetCategoryId});
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('records.deleteTitle', {name})}
      submitTitle={t('common.delete')}
      submitVariant="danger"
      onClose={onClose}>
      <Text color="textSecondary">
        {productCount > 0
          ? t('inventory.categories.deleteMessage', {count: productCount})
          : t('inventory.categories.deleteEmptyMessage')}
      </Text>
      {productCount > 0 && (
        <FormField
          form={form}
          name="targetCategoryId"
          component={SelectField}
          label={t('inventory.categories.moveProductsTo')}
          options={[
            {value: null, label: t('inventory.noCategory')},
            ...otherCategories.map(other => ({
              value: other.id,
              label: other.name,
            })),
          ]}
        />
      )}
    </FormDialog>
  );
}
