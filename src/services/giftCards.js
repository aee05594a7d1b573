import {
  codeField,
  DomainError,
  getGiftCardId,
  isActiveRecord,
  parseOrThrow,
  positiveAmountField,
  TENDER_METHODS,
} from '@tillwell/core';
import {
  getGiftCardBalance,
  listGiftCardEntries,
  listGiftCards,
} from 'database/repositories/promotions';
import {findRowById} from 'database/rows';
import {z} from 'zod';
import {requireEditableRecord} from './recordEdits';

export const GIFT_CARD_FUNDING_METHODS = [
  ...TENDER_METHODS.filter(method => method !== 'gift_card'),
  'complimentary',
];

// Without 0, O, 1 and I. Its 32 characters divide a byte evenly.
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 12;

export const fundingSchema = z.object({
  amount: positiveAmountField,
  method: z.enum(GIFT_CARD_FUNDING_METHODS),
});
export const issueSchema = fundingSchema.extend({code: codeField});

/** Returns an unguessable code such as `K7QM-2XWD-9HTA`. */
export function generateGiftCardCode(random) {
  return Array.from(
    random.getBytes(CODE_LENGTH),
    byte => CODE_ALPHABET[byte % CODE_ALPHABET.length],
  )
    .join('')
    .match(/.{4}/g)
    .join('-');
}

/** Returns an active card with its `balance`, or throws. */
export async function requireActiveGiftCard(executor, giftCardId) {
  const giftCard = await findRowById(executor, 'giftCards', giftCardId);
  if (!isActiveRecord(giftCard) || !giftCard.active) {
    throw new DomainError(
      'giftCardNotValid',
      `Gift card ${giftCardId} is unknown or inactive`,
      {field: 'code'},
    );
  }
  return {...giftCard, balance: await getGiftCardBalance(executor, giftCardId)};
}

function createFundingRows(action, giftCardId, reason, {amount, method}) {
  const entry = action.createEvent({giftCardId, delta: amount, reason});
  const payment = action.createDrawerEvent({
    kind: 'gift_card',
    sourceId: entry.id,
    method,
    amount,
  });
  return {
    giftCardEntries: [entry],
    payments: method === 'complimentary' ? [] : [payment],
  };
}

export function createGiftCardsService({database, runAction, authorize}) {
  return {
    /** For a cashier, who must know the code: only an owner may list them. */
    async findGiftCardByCode({actorId, code}) {
      await authorize(actorId, 'sell');
      return requireActiveGiftCard(database, getGiftCardId(code));
    },

    async listGiftCards({actorId, ...filter}) {
      await authorize(actorId, 'managePromotions');
      return listGiftCards(database, filter);
    },

    async getGiftCard({actorId, id}) {
      await authorize(actorId, 'managePromotions');
      const giftCard = await requireEditableRecord(database, 'giftCards', id);
      return {...giftCard, balance: await getGiftCardBalance(database, id)};
    },

    async listGiftCardEntries({actorId, ...filter}) {
      await authorize(actorId, 'managePromotions');
      return listGiftCardEntries(database, filter);
    },

    issueGiftCard: ({actorId, ...values}) =>
      runAction({type: 'giftCard', actorId}, async action => {
        const {code, ...funding} = parseOrThrow(issueSchema, values);
        const id = getGiftCardId(code);
        if (await findRowById(action.transaction, 'giftCards', id)) {
          throw new DomainError(
            'duplicateCode',
            `Gift card ${code} exists already`,
            {field: 'code'},
          );
        }
        await action.saveMutation({
          giftCards: [
            action.createVersion({id}, {code, issuedAt: action.createdAt}),
          ],
          ...createFundingRows(action, id, 'issue', funding),
        });
        return id;
      }),

    topUpGiftCard: ({actorId, id, ...values}) =>
      runAction({type: 'giftCard', actorId}, async action => {
        await requireActiveGiftCard(action.transaction, id);
        await action.saveMutation(
          createFundingRows(
            action,
            id,
            'top_up',
            parseOrThrow(fundingSchema, values),
          ),
        );
      }),

    setGiftCardActive: ({actorId, id, active}) =>
      runAction({type: 'giftCard', actorId}, async action => {
        const giftCard = await requireEditableRecord(
          action.transaction,
          'giftCards',
          id,
        );
        await action.saveMutation({
          giftCards: [action.createVersion(giftCard, {active})],
        });
      }),
  };
}
