import {CATEGORY_COLORS, RECORD_INPUT_SCHEMAS} from '@tillwell/core';
import {FormField} from 'common/forms';
import {NameField} from 'components/Records/ContactFields';
import {RecordFormDialog} from 'components/Records/RecordFormDialog';
import {SwatchField} from 'components/Records/SwatchField';
import {useRecords} from 'hooks/useRecords';
import {useLocalization} from 'localization';
import {SWATCHES} from 'theme';

const categorySchema = RECORD_INPUT_SCHEMAS.categories.omit({sortOrder: true});

export function CategoryFormDialog({record, ...dialogProps}) {
  const {t} = useLocalization();
  const categoryCount = useRecords('categories').length;
  return (
    <RecordFormDialog
      table="categories"
      textKey="inventory.categories"
      record={record}
      schema={categorySchema}
      newValues={{
        name: '',
        color: CATEGORY_COLORS[categoryCount % CATEGORY_COLORS.length],
      }}
      {...dialogProps}>
      {form => (
        <>
          <NameField
            form={form}
            autoFocus={!record}
            onSubmitEditing={form.submit}
          />
          <FormField
            form={form}
            name="color"
            component={SwatchField}
            label={t('inventory.categories.color')}
            options={CATEGORY_COLORS.map(color => ({
              value: color,
              label: t(`inventory.colors.${color}`),
              color: SWATCHES[color].shade,
              tint: SWATCHES[color].tint,
            }))}
          />
        </>
      )}
    </RecordFormDialog>
  );
}
