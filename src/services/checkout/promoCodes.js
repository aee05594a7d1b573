import {DomainError, getLocalDate, isPromoCodeValid} from '@tillwell/core';
import {countPromoCodeUses} from 'database/repositories/promotions';
import {findRowById} from 'database/rows';

/** Returns the code's discount at `moment` (`createdAt`, `utcOffset`), or throws. */
export async function requireValidPromoCode(executor, promoCodeId, moment) {
  const promoCode = await findRowById(executor, 'promoCodes', promoCodeId);
  const discount = await findRowById(
    executor,
    'discounts',
    promoCode?.discountId,
  );
  const uses = await countPromoCodeUses(executor, promoCodeId);
  if (
    !isPromoCodeValid({promoCode, discount, uses, today: getLocalDate(moment)})
  ) {
    throw new DomainError(
      'promoCodeNotValid',
      `Promo code ${promoCodeId} is not valid`,
      {field: 'code'},
    );
  }
  return {
    id: promoCode.id,
    code: promoCode.code,
    discount: {kind: discount.kind, value: discount.value},
  };
}
