import {assertRefundableQty, countField} from '@tillwell/core';
import {useDialogs} from 'common/dialogs/context';
import {FormDialog, FormField, IntegerField, useSchemaForm} from 'common/forms';
import {Column, Row} from 'common/Stack';
import {Stepper} from 'common/Stepper';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import {createStyles, RADIUS} from 'theme';
import {z} from 'zod';
import {getRefundableQty} from './useRefundDraft';

function RefundQuantityDialog({name, value, max, onClose}) {
  const {t} = useLocalization();
  const form = useSchemaForm({
    schema: z.object({qty: countField}),
    defaultValues: {qty: value},
    onSubmit({qty}) {
      assertRefundableQty(qty, max);
      onClose(qty);
    },
  });
  return (
    <FormDialog
      form={form}
      title={name}
      submitTitle={t('common.apply')}
      onClose={onClose}>
      <FormField
        form={form}
        name="qty"
        component={IntegerField}
        label={t('orders.refundForm.quantity')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}

function QuantityStepper({onChange, ...props}) {
  const {openDialog} = useDialogs();
  async function typeQuantity() {
    const qty = await openDialog(RefundQuantityDialog, props);
    if (qty !== undefined) {
      onChange(qty);
    }
  }
  return <Stepper {...props} onChange={onChange} onPressValue={typeQuantity} />;
}

/** `onChange` receives `{qty, damagedQty}`; the damaged units are part of `qty`. */
export function RefundLine({line, onChange}) {
  const {t, formatMoney, formatNumber} = useLocalization();
  const styles = useStyles();
  const {nameSnapshot: name, selection} = line;
  const refundableQty = getRefundableQty(line);
  const isSelected = selection.qty > 0;
  const captions = [
    t('orders.refundForm.bought', {
      qty: formatNumber(line.qty),
      amount: formatMoney(line.total),
    }),
    line.refundedQty > 0 &&
      t('orders.refundedQty', {qty: formatNumber(line.refundedQty)}),
  ];

  return (
    <Column gap={12} style={[styles.line, isSelected && styles.selected]}>
      <Row gap={12}>
        <Column isFlexible>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {captions.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {refundableQty > 0 && (
          <QuantityStepper
            name={name}
            value={selection.qty}
            max={refundableQty}
            onChange={qty => onChange({...selection, qty})}
          />
        )}
      </Row>
      {isSelected && (
        <Row gap={12} style={styles.damage}>
          <Column isFlexible>
            <Text>{t('orders.refundForm.damaged')}</Text>
            <Text variant="caption" color="textSecondary">
              {t('orders.refundForm.damagedHint')}
            </Text>
          </Column>
          <QuantityStepper
            name={t('orders.refundForm.damagedName', {name})}
            value={selection.damagedQty}
            max={selection.qty}
            onChange={damagedQty => onChange({...selection, damagedQty})}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({colors}) => ({
  line: {
    marginBottom: 8,
    padding: 16,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.accentFill},
  damage: {paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.divider},
}));
