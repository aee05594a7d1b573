import {MAX_AMOUNT, settleTenders, TENDER_METHODS} from '@tillwell/core';
import fc from 'fast-check';
import {
  addGiftCardTender,
  appendDigits,
  createPaymentDraft,
  deleteLastDigit,
  removeTender,
  selectMethod,
  setEntryAmount,
  settlePaymentDraft,
} from './paymentDraft';

const TERMS = {amountDue: 2500, cashIncrement: 0};
const GIFT_CARD = {id: 'gift:A', code: 'A', balance: 1000};

const settle = (draft, terms = TERMS) => settlePaymentDraft(draft, terms);
const createEntry = (method, amount) => ({
  ...createPaymentDraft(),
  method,
  amount,
});
const switchMethod = (draft, method, terms) =>
  selectMethod(draft, method, settle(draft, terms));

test('a new draft pays the exact amount in cash', () => {
  expect(settle(createPaymentDraft())).toMatchObject({
    tenders: [{method: 'cash', amount: 2500}],
    isComplete: true,
  });
});

test('a total of 0 is complete with no tender', () => {
  expect(settle(createPaymentDraft(), {amountDue: 0})).toMatchObject({
    tenders: [],
    isComplete: true,
  });
});

test.each([
  [1572, 1570],
  [2, 0],
])('exact cash for %i at an increment of 5 is %i', (amountDue, amount) => {
  expect(
    settle(createPaymentDraft(), {amountDue, cashIncrement: 5}),
  ).toMatchObject({tenders: [{amount}], isComplete: true});
});

test('typed digits replace a quick amount and shift in from the right', () => {
  const draft = setEntryAmount(createPaymentDraft(), 5000);

  expect(['3', '00', '7'].reduce(appendDigits, draft).amount).toBe(3007);
});

test('backspace deletes the last typed digit', () => {
  expect(
    deleteLastDigit(appendDigits(createPaymentDraft(), '305')).amount,
  ).toBe(30);
});

test('digits beyond MAX_AMOUNT are ignored', () => {
  const draft = appendDigits(createPaymentDraft(), String(MAX_AMOUNT));

  expect(appendDigits(draft, '1').amount).toBe(MAX_AMOUNT);
});

test('another method takes the rest of a partial entry', () => {
  expect(
    settle(switchMethod(createEntry('cash', 1000), 'check')).tenders,
  ).toEqual([
    {method: 'cash', amount: 1000},
    {method: 'check', amount: 1500},
  ]);
});

test('another method replaces an entry that covers everything', () => {
  expect(
    settle(switchMethod(createEntry('cash', 5000), 'check')).tenders,
  ).toEqual([{method: 'check', amount: 2500}]);
});

test('a card cannot take more than is left after cash', () => {
  const draft = switchMethod(createEntry('cash', 1000), 'card_external');

  expect(settle(setEntryAmount(draft, 1501))).toMatchObject({
    isEntryTooLarge: true,
    isComplete: false,
  });
});

test('a payout in cash cannot exceed the amount due', () => {
  expect(
    settle(setEntryAmount(createPaymentDraft({isRefund: true}), 3000)),
  ).toMatchObject({
    change: 0,
    isComplete: false,
  });
});

test('one gift card that is added twice stays one tender', () => {
  const draft = addGiftCardTender(createPaymentDraft(), GIFT_CARD, 400);

  expect(addGiftCardTender(draft, GIFT_CARD, 600).tenders).toMatchObject([
    {amount: 1000},
  ]);
});

test.each([
  ['gift_card', 'cash'],
  ['check', 'check'],
])(
  'a gift card that arrives while %s is selected leaves the rest to %s',
  (selectedMethod, method) => {
    const draft = addGiftCardTender(
      createEntry(selectedMethod, null),
      GIFT_CARD,
      1000,
    );

    expect(settle(draft).entry).toEqual({method, amount: 1500});
  },
);

test('removing a gift card returns its amount to the exact cash', () => {
  const draft = addGiftCardTender(createPaymentDraft(), GIFT_CARD, 1000);

  expect(settle(removeTender(draft, 0)).tenders).toEqual([
    {method: 'cash', amount: 2500},
  ]);
});

test('after any entries, exact cash completes and checkout accepts the tenders', () => {
  const entries = fc.array(
    fc.tuple(fc.constantFrom(...TENDER_METHODS), fc.nat(3000)),
    {maxLength: 5},
  );
  const paymentTerms = fc.record({
    amountDue: fc.nat(6000),
    cashIncrement: fc.constantFrom(0, 5, 10),
  });
  fc.assert(
    fc.property(entries, paymentTerms, (steps, terms) => {
      const draft = steps.reduce(
        (current, [method, amount]) =>
          setEntryAmount(switchMethod(current, method, terms), amount),
        createPaymentDraft(),
      );
      const {tenders, isComplete} = settle(
        switchMethod(draft, 'cash', terms),
        terms,
      );

      expect(isComplete).toBe(true);
      expect(
        settleTenders({...terms, total: terms.amountDue, tenders}).isComplete,
      ).toBe(true);
    }),
  );
});
