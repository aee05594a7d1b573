import {getLocalDate, isActiveRecord, isPromoCodeValid} from '@tillwell/core';
import {countPromoCodeUses} from 'database/repositories/promotions';
import {listRecords} from 'database/repositories/records';
import {findRowById} from 'database/rows';
import {requireRow} from '../records';

/** Names the reason why the register would refuse a code, or 'active'. */
function getPromoCodeStatus(state) {
  const {promoCode, discount, today} = state;
  if (isPromoCodeValid(state)) {
    return 'active';
  }
  if (
    !isActiveRecord(promoCode) ||
    !isActiveRecord(discount) ||
    !discount.active
  ) {
    return 'inactive';
  }
  if (today < promoCode.validFrom) {
    return 'scheduled';
  }
  return today > promoCode.validTo ? 'expired' : 'usedUp';
}

/** Reads promo codes with their `discount`, `uses` and `status`. */
export function createPromotionsService({database, platform, authorize}) {
  async function addPromoCodeState(promoCode) {
    const createdAt = platform.clock.getTime();
    const today = getLocalDate({
      createdAt,
      utcOffset: platform.clock.getUtcOffset(createdAt),
    });
    const discount = await findRowById(
      database,
      'discounts',
      promoCode.discountId,
    );
    const uses = await countPromoCodeUses(database, promoCode.id);
    return {
      ...promoCode,
      discount,
      uses,
      status: getPromoCodeStatus({promoCode, discount, uses, today}),
    };
  }

  return {
    async listPromoCodes({actorId, ...filter}) {
      await authorize(actorId, 'managePromotions');
      return Promise.all(
        (await listRecords(database, 'promoCodes', filter)).map(
          addPromoCodeState,
        ),
      );
    },

    async getPromoCode({actorId, id}) {
      await authorize(actorId, 'managePromotions');
      return addPromoCodeState(await requireRow(database, 'promoCodes', id));
    },
  };
}
