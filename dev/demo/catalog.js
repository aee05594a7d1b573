/** Rows are `[name, icon, price, cost, stock, popularity]`, with amounts in cents. */
export const DEPARTMENTS = [
  {
    category: {name: 'Bakery', color: 'yellow'},
    supplier: {
      name: 'Miller & Daughters',
      contact: 'Ruth Miller',
      email: 'orders@miller.example.com',
      phone: '555-0141',
    },
    products: [
      ['Almond croissant', 'croissant', 380, 140, 18, 10],
      ['Lemon tart', 'cake-slice', 460, 180, 9, 5],
      ['Oat cookies', 'cookie', 340, 120, 35, 5],
      ['Organic rye loaf', 'wheat', 620, 260, 12, 6],
      ['Pain au chocolat', 'croissant', 360, 130, 21, 7],
      ['Pesto focaccia', 'pizza', 540, 210, 4, 4],
      ['Raspberry donut', 'donut', 290, 95, 16, 5],
      ['Sourdough loaf', 'wheat', 750, 290, 14, 9],
      ['Spiced carrot cake', 'cake-slice', 480, 175, 11, 4],
      ['Turkey sandwich', 'sandwich', 850, 390, 8, 6],
      ['Vanilla shortbread', 'cookie', 420, 160, 27, 2],
      ['Walnut brownie', 'cake-slice', 390, 135, 19, 4],
    ],
  },
  {
    category: {name: 'Coffee', color: 'orange'},
    supplier: {
      name: 'Lakeside Roasters',
      contact: 'Tomás Rivera',
      email: 'hello@lakeside.example.com',
      phone: '555-0118',
    },
    products: [
      ['Cold brew', 'coffee', 450, 130, 31, 9],
      ['Espresso beans 250 g', 'bean', 1150, 620, 26, 7],
      ['Paper filters', 'package', 520, 240, 38, 2],
      ['Peru decaf 250 g', 'bean', 1250, 690, 13, 2],
      ['Pour-over dripper', 'coffee', 2400, 1250, 7, 1],
      ['Single-origin Kenya 250 g', 'bean', 1600, 880, 2, 3],
      ['Stoneware mug', 'coffee', 1400, 560, 17, 1],
      ['Vanilla syrup', 'droplet', 780, 350, 15, 1],
      ['Weekend blend 1 kg', 'bean', 3400, 1950, 10, 2],
    ],
  },
  {
    category: {name: 'Drinks', color: 'blue'},
    supplier: {
      name: 'Clearwater Beverages',
      contact: 'Dana Whitfield',
      email: 'sales@clearwater.example.com',
      phone: '555-0172',
    },
    products: [
      ['Apple juice 1 l', 'cup-soda', 320, 160, 40, 5],
      ['Oat milk 1 l', 'milk', 290, 155, 48, 8],
      ['Peppermint tea', 'leaf', 480, 210, 24, 3],
      ['Pink lemonade', 'citrus', 280, 110, 33, 4],
      ['Raspberry kombucha', 'cup-soda', 420, 200, 20, 3],
      ['Red grape juice', 'grape', 390, 190, 0, 2],
      ['Root beer', 'beer', 260, 105, 44, 3],
      ['Sencha green tea', 'leaf', 690, 320, 16, 2],
      ['Sparkling cider', 'wine', 890, 450, 12, 2],
      ['Sparkling water', 'glass-water', 180, 60, 72, 6],
      ['Whole milk 1 l', 'milk', 240, 140, 29, 7],
    ],
  },
  {
    category: {name: 'Home', color: 'purple'},
    supplier: {
      name: 'Hearth Goods',
      contact: 'Priya Nair',
      email: 'trade@hearth.example.com',
      phone: '555-0156',
    },
    products: [
      ['Beeswax candle', 'flame', 1200, 520, 3, 2],
      ['Linen tea towel', 'shirt', 900, 380, 14, 1],
      ['Olive oil soap', 'droplet', 550, 210, 30, 2],
      ['Picnic gift box', 'gift', 3900, 2100, 6, 1],
      ['Postcard set', 'mail', 600, 190, 41, 1],
      ['Potted basil', 'sprout', 450, 200, 9, 2],
      ['Recipe notebook', 'book-open', 1100, 430, 12, 1],
      ['Seasonal bouquet', 'flower-2', 1800, 850, 7, 2],
      ['Surface spray', 'spray-can', 650, 290, 18, 1],
      ['Tote bag', 'shopping-bag', 800, 270, 52, 2],
      ['Wooden spoon set', 'utensils', 1350, 590, 8, 1],
    ],
  },
  {
    category: {name: 'Pantry', color: 'green'},
    supplier: {
      name: 'Green Valley Farms',
      contact: 'Sam Okafor',
      email: 'farm@greenvalley.example.com',
      phone: '555-0109',
    },
    products: [
      ['Cherry jam', 'cherry', 540, 250, 22, 3],
      ['Dark chocolate 72%', 'candy', 420, 190, 64, 5],
      ['Free-range eggs', 'egg', 490, 290, 0, 7],
      ['Pumpkin soup', 'soup', 590, 260, 17, 3],
      ['Rainbow carrots', 'carrot', 310, 150, 23, 3],
      ['Red apples 1 kg', 'apple', 380, 190, 28, 4],
      ['Ripe bananas 1 kg', 'banana', 220, 120, 19, 4],
      ['Roasted hazelnuts', 'nut', 680, 360, 25, 2],
      ['Salad greens', 'salad', 350, 170, 5, 3],
      ['Sea salt popcorn', 'popcorn', 300, 110, 37, 2],
      ['Smoked salami', 'beef', 920, 510, 11, 2],
      ['Smoked trout', 'fish', 1080, 640, 8, 1],
      ['Stone-ground flour', 'wheat', 460, 220, 21, 2],
      ['Strawberry gelato', 'ice-cream-cone', 720, 340, 13, 2],
      ['Virgin olive oil', 'droplet', 1450, 830, 15, 2],
      ['White beans', 'bean', 210, 90, 46, 2],
      ['Wildflower honey', 'flower-2', 950, 480, 20, 3],
    ],
  },
];

/** These categories are taxed at a rate of their own, beside the store's. */
export const TAX_RATES_BY_CATEGORY = {Home: 9.25};

/** Units that the demo's stock count finds missing. */
export const SHRINKAGE_BY_NAME = {'Beeswax candle': 1, 'Olive oil soap': 2};

export const CUSTOMERS = [
  {name: 'Amelia Hart', note: 'Collects a sourdough loaf every Saturday.'},
  {name: 'Ben Castillo'},
  {name: 'Birch Street Studio', address: '48 Birch Street\nMadison, WI 53703'},
  {name: 'Chloe Nguyen', note: 'Allergic to hazelnuts.'},
  {name: 'Daniel Weiss'},
  {name: 'Elena Petrova'},
  {name: 'Farid Haddad'},
  {name: 'Grace Okoye'},
  {name: 'Harbor Dental', address: '210 Harbor Drive\nMadison, WI 53704'},
  {name: 'Isaac Lindqvist'},
  {name: 'June Park'},
  {name: 'Luis Moreno'},
  {name: 'Maple Grove School', address: '5 School Lane\nMadison, WI 53711'},
  {name: 'Nora Fitzgerald'},
].map((customer, index) => ({
  ...customer,
  email: `${customer.name.toLowerCase().replaceAll(' ', '.')}@example.com`,
  phone: `555-01${20 + index}`,
}));

export const DISCOUNTS = [
  {name: 'Regulars', kind: 'percent', value: 10},
  {name: 'Staff', kind: 'percent', value: 20},
  {name: 'Day-old bakery', kind: 'percent', value: 30},
  {name: 'Five off', kind: 'amount', value: 500},
];

/** Days are relative to today. */
export const PROMO_CODES = [
  {code: 'WELCOME10', discountName: 'Regulars', firstDay: -120, lastDay: 240},
  {
    code: 'FIVEOFF',
    discountName: 'Five off',
    firstDay: -14,
    lastDay: 30,
    maxUses: 100,
  },
  {code: 'HARVEST', discountName: 'Regulars', firstDay: -120, lastDay: -45},
];

export const GIFT_CARDS = [
  {code: 'GIFT-1001', amount: 5000, method: 'card_external', day: -80},
  {code: 'GIFT-1002', amount: 2500, method: 'cash', day: -52},
  {code: 'GIFT-1003', amount: 10000, method: 'card_external', day: -24},
  {code: 'GIFT-1004', amount: 1000, method: 'complimentary', day: -9},
  {code: 'GIFT-1005', amount: 5000, method: 'cash', day: -2},
];
