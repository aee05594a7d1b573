import {RECORD_INPUT_SCHEMAS} from '@tillwell/core';
import {Divider} from 'common/Card';
import {ChoiceField, FormField, IntegerField} from 'common/forms';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {SampleReceipt} from 'components/Receipt/SampleReceipt';
import {useShop} from 'hooks/useShop';
import {useLocalization} from 'localization';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useLayout} from 'theme';
import {LANGUAGE_OPTIONS} from './languageOptions';
import {StoreFormCard, useStoreForm} from './StoreForm';

const PAPER_SIZE_OPTIONS = RECORD_INPUT_SCHEMAS.stores.shape.paperSize
  .unwrap()
  .options.map(size => ({value: size, label: size}));

function LivePreview({form, style}) {
  const {t} = useLocalization();
  const {store} = useShop();
  const {receiptLang, receiptHeader, receiptFooter} = useWatch({
    control: form.control,
  });
  return (
    <Column gap={8} style={style}>
      <Text variant="label" color="textSecondary" role="heading">
        {t('settings.preview')}
      </Text>
      <SampleReceipt
        store={{...store, receiptLang, receiptHeader, receiptFooter}}
      />
    </Column>
  );
}

export function ReceiptSettings() {
  const {t} = useLocalization();
  const {isPhone} = useLayout();
  const form = useStoreForm();
  const Container = isPhone ? Column : Row;
  return (
    <Container gap={16} align={isPhone ? 'stretch' : 'flex-start'}>
      <StoreFormCard form={form} style={!isPhone && styles.fields}>
        <FormField
          form={form}
          name="receiptLang"
          component={ChoiceField}
          label={t('settings.receiptLanguage')}
          options={LANGUAGE_OPTIONS}
        />
        <FormField
          form={form}
          name="receiptHeader"
          label={t('settings.receiptHeader')}
          isOptional
          multiline
        />
        <FormField
          form={form}
          name="receiptFooter"
          label={t('settings.receiptFooter')}
          isOptional
          multiline
        />
        <Divider />
        <FormField
          form={form}
          name="invoiceDueDays"
          component={IntegerField}
          label={t('settings.invoiceDueDays')}
          unit={t('settings.days')}
        />
        <FormField
          form={form}
          name="paperSize"
          component={ChoiceField}
          label={t('settings.paperSize')}
          hint={t('settings.paperSizeHint')}
          options={PAPER_SIZE_OPTIONS}
        />
      </StoreFormCard>
      <LivePreview form={form} style={!isPhone && styles.preview} />
    </Container>
  );
}

const styles = StyleSheet.create({fields: {flex: 4}, preview: {flex: 3}});
