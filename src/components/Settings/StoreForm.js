import {RECORD_INPUT_SCHEMAS} from '@tillwell/core';
import {Button} from 'common/Button';
import {Card} from 'common/Card';
import {FormError, useSchemaForm, useUnsavedChangesGuard} from 'common/forms';
import {Row} from 'common/Stack';
import {showToast} from 'common/toasts';
import {pickChangedValues} from 'components/Records/pickChangedValues';
import {useServiceMutation} from 'hooks/useService';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import {StyleSheet} from 'react-native';

/** A form over the store that saves only the fields that the user changed. */
export function useStoreForm() {
  const {t} = useLocalization();
  const {store} = useShop();
  const {mutateAsync: updateStore} = useServiceMutation('shop', 'updateStore');
  const [savedValues, setSavedValues] = useState(store);
  const form = useSchemaForm({
    schema: RECORD_INPUT_SCHEMAS.stores,
    defaultValues: savedValues,
    async onSubmit(values) {
      await updateStore({values: pickChangedValues(values, savedValues)});
      setSavedValues(values);
      form.reset(values);
      showToast(t('common.saved'));
    },
  });
  return form;
}

/** A card of fields with Save. Leaving it with unsaved changes asks first. */
export function StoreFormCard({form, style, children}) {
  const {t} = useLocalization();
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  useUnsavedChangesGuard(isDirty);
  return (
    <Card gap={16} style={style}>
      {children}
      <FormError form={form} />
      <Row justify="flex-end">
        <Button
          title={t('common.save')}
          variant="primary"
          isLoading={isSubmitting}
          onPress={form.submit}
          style={styles.saveButton}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({saveButton: {minWidth: 140}});
