import {DomainError} from '@tillwell/core';
import {Banner} from 'common/Badge';
import {ValueRow} from 'common/Card';
import {
  FormDialog,
  FormField,
  IntegerField,
  MoneyField,
  useSchemaForm,
} from 'common/forms';
import {Column, Row} from 'common/Stack';
import {useServiceMutation, useServiceQuery} from 'hooks/useService';
import {useLocalization} from 'localization';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {getDenominations} from 'services/shifts/denominations';
import {cashCountSchema, sumCashCount} from 'services/shifts/schemas';
import {CashDifferenceBadge} from './CashDifferenceBadge';

/** A closing report is final, so an untouched form must not book the whole drawer as missing. */
function assertCashCounted({counts, otherAmount}) {
  if (otherAmount === null && counts.every(({count}) => count === null)) {
    throw new DomainError(
      'nothingCounted',
      'counts and otherAmount are all null',
    );
  }
}

function CountTotals({form, shiftId}) {
  const {t, formatMoney} = useLocalization();
  const countedCash = sumCashCount(useWatch({control: form.control}));
  const {expectedCash = 0} =
    useServiceQuery('shifts', 'getShift', {shiftId}).data ?? {};
  return (
    <Column gap={4}>
      <ValueRow
        label={t('shifts.expectedCash')}
        value={formatMoney(expectedCash)}
      />
      <ValueRow
        isStrong
        label={t('shifts.countedCash')}
        value={formatMoney(countedCash)}
      />
      <Row justify="flex-end">
        <CashDifferenceBadge difference={countedCash - expectedCash} />
      </Row>
    </Column>
  );
}

export function CloseShiftDialog({shiftId, isOwnShift, onClose}) {
  const {t, currency, formatMoney} = useLocalization();
  const {mutateAsync: closeShift} = useServiceMutation('shifts', 'closeShift');
  const denominations = getDenominations(currency);
  const form = useSchemaForm({
    schema: cashCountSchema,
    defaultValues: {
      counts: denominations.map(denomination => ({denomination, count: null})),
      otherAmount: null,
      note: '',
    },
    async onSubmit(values) {
      assertCashCounted(values);
      await closeShift({shiftId, ...values});
      onClose(true);
    },
  });

  return (
    <FormDialog
      form={form}
      width={680}
      title={t('shifts.closeShift')}
      subtitle={t('shifts.closeHint')}
      submitTitle={t('shifts.closeShift')}
      summary={<CountTotals form={form} shiftId={shiftId} />}
      onClose={onClose}>
      {!isOwnShift && (
        <Banner tone="warning" message={t('shifts.otherRegisterWarning')} />
      )}
      <Row isWrapping gap={12} align="flex-start">
        {denominations.map((denomination, index) => (
          <FormField
            key={denomination}
            form={form}
            name={`counts.${index}.count`}
            component={IntegerField}
            label={formatMoney(denomination, {isShort: true})}
            placeholder="0"
            unit={t('common.pieces')}
            style={styles.denomination}
          />
        ))}
      </Row>
      <FormField
        form={form}
        name="otherAmount"
        component={MoneyField}
        isOptional
        label={t('shifts.otherAmount')}
        hint={t('shifts.otherAmountHint')}
      />
      <FormField form={form} name="note" isOptional label={t('shifts.note')} />
    </FormDialog>
  );
}

const styles = StyleSheet.create({denomination: {minWidth: 104, width: '18%'}});
