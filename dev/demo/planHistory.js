import {addDays, HOUR_MS} from '@tillwell/core';
import {GIFT_CARDS} from './catalog';

export const HISTORY_DAY_COUNT = 91;

const SHIFT_DAY_COUNT = 10;
const STOCK_COUNT_DAY = -15;
const DELIVERY_DAYS = [-70, -49, -28, -7];
const OPENING_TIME = 6.5 * HOUR_MS;
const CLOSING_TIME = 19.25 * HOUR_MS;
const SATURDAY = 6;
/** From Sunday to Saturday. */
const SALE_COUNTS_BY_WEEKDAY = [9, 8, 9, 10, 11, 15, 18];
const MARKET_SALE_COUNT = 7;
const DAILY_GROWTH = 0.003;
/** `[hour, weight]`: a rush at breakfast, at lunch and after work. */
const SHOP_HOURS = [
  [7, 3],
  [8, 7],
  [9, 5],
  [10, 3],
  [11, 5],
  [12, 9],
  [13, 6],
  [14, 3],
  [15, 3],
  [16, 5],
  [17, 7],
  [18, 3],
];
const MARKET_HOURS = SHOP_HOURS.slice(1, 6);

/** Rare events by type, as the days (relative to today) on which they happen. */
const EVENT_DAYS = {
  refund: [-86, -77, -69, -58, -47, -40, -33, -26, -19, -13, -8, -6, -3, -1],
  trash: [-64, -37, -16, -5, -1],
  noSale: [-71, -55, -43, -29, -18, -12, -7, -4, -2, -1, 0],
  paidInvoice: [-74, -45, -22],
  openInvoice: [-20, -6, -1],
  payOut: [-8, -3, 0],
  giftCardSale: [-66, -41, -30, -11, -4],
};

function planItems(random, products, {lineCount, maxQty}) {
  const lineProducts = new Set(
    Array.from({length: lineCount}, () =>
      random.pickItem(products, product => product.popularity),
    ),
  );
  return [...lineProducts].map(product => ({
    product,
    qty: Math.ceil(random.getFraction() ** 3 * maxQty),
  }));
}

function planEvent(random, products, hours, type) {
  const [hour] = random.pickItem(hours, ([, weight]) => weight);
  const basket = type.endsWith('Invoice')
    ? {lineCount: 5, maxQty: 12}
    : {lineCount: random.pickItem([1, 2, 2, 3, 3, 4, 5]), maxQty: 3};
  return {
    type,
    timeOfDay: Math.floor((hour + random.getFraction()) * HOUR_MS),
    items: ['noSale', 'payOut', 'giftCardIssue'].includes(type)
      ? []
      : planItems(random, products, basket),
  };
}

function planShopEvents(random, products, {day, weekday}) {
  const saleCount = Math.round(
    SALE_COUNTS_BY_WEEKDAY[weekday] *
      (1.2 + day * DAILY_GROWTH) *
      (0.85 + 0.3 * random.getFraction()),
  );
  const createEvent = type => planEvent(random, products, SHOP_HOURS, type);
  return [
    ...Array(saleCount).fill('sale').map(createEvent),
    ...Object.keys(EVENT_DAYS)
      .filter(type => EVENT_DAYS[type].includes(day))
      .map(createEvent),
    ...GIFT_CARDS.filter(card => card.day === day).map(
      ({code, amount, method}) => ({
        ...createEvent('giftCardIssue'),
        giftCard: {code, amount, method},
      }),
    ),
  ];
}

/** The work before opening and after closing. Today's shift is open at any hour. */
function planRoutineEvents(day, currentTimeOfDay) {
  const openingTime =
    day === 0 ? Math.min(OPENING_TIME, currentTimeOfDay - 1) : OPENING_TIME;
  return [
    DELIVERY_DAYS.includes(day) && {type: 'delivery', timeOfDay: OPENING_TIME},
    day === STOCK_COUNT_DAY && {type: 'stockCount', timeOfDay: CLOSING_TIME},
    day >= -SHIFT_DAY_COUNT && {type: 'shiftOpening', timeOfDay: openingTime},
    day >= -SHIFT_DAY_COUNT &&
      day < 0 && {type: 'shiftClosing', timeOfDay: CLOSING_TIME},
  ]
    .filter(Boolean)
    .map(event => ({...event, items: []}));
}

/** Returns one `{date, locationId, events}` per day and open location, oldest first, up to the local time `now`. */
export function planHistory(random, records, {today, now}) {
  const {products, mainLocationId, marketLocationId} = records;
  const businessDays = [];
  function addBusinessDay(date, locationId, events) {
    businessDays.push({
      date,
      locationId,
      events: events
        .map(event => ({
          ...event,
          localTime: Date.parse(date) + event.timeOfDay,
        }))
        .filter(event => event.localTime < now)
        .sort((left, right) => left.localTime - right.localTime),
    });
  }

  for (let day = -HISTORY_DAY_COUNT; day <= 0; day++) {
    const date = addDays(today, day);
    const weekday = new Date(date).getUTCDay();
    if (weekday === SATURDAY) {
      addBusinessDay(
        date,
        marketLocationId,
        Array.from({length: MARKET_SALE_COUNT}, () =>
          planEvent(random, products, MARKET_HOURS, 'sale'),
        ),
      );
    }
    addBusinessDay(date, mainLocationId, [
      ...planRoutineEvents(day, now - Date.parse(today)),
      ...planShopEvents(random, products, {day, weekday}),
    ]);
  }
  return businessDays;
}
