import {Banner} from 'common/Badge';
import {Button} from 'common/Button';
import {useLocalization} from 'localization';
import {useDispatch, useSelector} from 'react-redux';
import {exchangeCancelled, selectSale} from 'store/cart/slice';

export function ExchangeNotice() {
  const {t, formatMoney} = useLocalization();
  const dispatch = useDispatch();
  const exchange = useSelector(state => selectSale(state).exchange);
  if (!exchange) {
    return null;
  }
  return (
    <Banner
      message={t('register.exchangeNotice', {
        number: exchange.printedNumber,
        credit: formatMoney(exchange.credit),
      })}
      action={
        <Button
          title={t('common.cancel')}
          label={t('register.cancelExchange')}
          onPress={() => dispatch(exchangeCancelled())}
        />
      }
    />
  );
}
