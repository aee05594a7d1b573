import {shortTextField} from '@tillwell/core';
import {Button} from 'common/Button';
import {Card} from 'common/Card';
import {FormField, useSchemaForm, useUnsavedChangesGuard} from 'common/forms';
import {PanelLayout} from 'common/PanelLayout';
import {Screen, ScreenHeader} from 'common/Screen';
import {QueryState} from 'common/States';
import {VirtualList} from 'common/VirtualList';
import {useServiceMutation, useServiceQuery} from 'hooks/useService';
import {useServices} from 'hooks/useServices';
import {useLocalization} from 'localization';
import {ROUTES} from 'navigation/routes';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {exchangeStarted} from 'store/cart/slice';
import {paymentCompleted} from 'store/printing/slice';
import {useLayout} from 'theme';
import {z} from 'zod';
import {RefundLine} from './RefundLine';
import {RefundPanel} from './RefundPanel';
import {useRefundDraft} from './useRefundDraft';

const refundSchema = z.object({reason: shortTextField});

function getTitleKey(isExchange) {
  return `orders.refundForm.${isExchange ? 'exchangeTitle' : 'refundTitle'}`;
}

function RefundForm({order, isExchange, navigation}) {
  const {t} = useLocalization();
  const {gutter} = useLayout();
  const {createId} = useServices();
  const dispatch = useDispatch();
  const draft = useRefundDraft(order);
  const refundOrder = useServiceMutation('returns', 'refundOrder');
  const [refundId] = useState(createId);
  const {id: orderId, printedNumber} = order;
  const {items, tenders, total} = draft;

  function startExchange() {
    dispatch(exchangeStarted({orderId, printedNumber, items, credit: total}));
    navigation.popToTop();
  }

  async function saveRefund({reason}) {
    await refundOrder.mutateAsync({orderId, refundId, items, tenders, reason});
    const hasCash = tenders.some(({method}) => method === 'cash');
    dispatch(paymentCompleted({orderId, refundId, hasCash}));
  }

  const form = useSchemaForm({
    schema: refundSchema,
    defaultValues: {reason: ''},
    onSubmit: isExchange ? startExchange : saveRefund,
  });
  const isSaved = refundOrder.isSuccess;
  useUnsavedChangesGuard(form.formState.isDirty && !isSaved);
  // The screen is left in an effect, once the guard above has been released.
  useEffect(() => {
    if (isSaved) {
      navigation.replace(ROUTES.Receipt, {orderId, refundId, isNewSale: true});
    }
  }, [isSaved, navigation, orderId, refundId]);

  const reasonCard = (
    <Card>
      <FormField
        form={form}
        name="reason"
        label={t('orders.reason')}
        isOptional
      />
    </Card>
  );

  return (
    <PanelLayout
      panel={
        <RefundPanel
          {...{draft, form, isExchange}}
          isSaving={refundOrder.isPending || isSaved}
        />
      }>
      <ScreenHeader
        title={t(getTitleKey(isExchange))}
        subtitle={t('orders.orderTitle', {number: printedNumber})}
        onBack={navigation.goBack}>
        <Button
          title={t('orders.refundForm.selectAll')}
          onPress={draft.selectAll}
        />
      </ScreenHeader>
      <VirtualList
        data={draft.lines}
        keyExtractor={line => line.id}
        contentContainerStyle={{
          paddingHorizontal: gutter,
          paddingBottom: gutter,
        }}
        renderItem={({item: line}) => (
          <RefundLine
            line={line}
            onChange={selection => draft.selectLine(line.id, selection)}
          />
        )}
        ListFooterComponent={isExchange ? null : reasonCard}
      />
    </PanelLayout>
  );
}

/** Chooses the returned items of an order, then refunds them or, with `isExchange`, takes them to the Register. */
export function RefundScreen({navigation, route}) {
  const {t} = useLocalization();
  const {orderId, isExchange = false} = route.params;
  const query = useServiceQuery('orders', 'getOrder', {orderId});
  return (
    <Screen>
      {query.isError && (
        <ScreenHeader
          title={t(getTitleKey(isExchange))}
          onBack={navigation.goBack}
        />
      )}
      <QueryState query={query}>
        {order => <RefundForm {...{order, isExchange, navigation}} />}
      </QueryState>
    </Screen>
  );
}
