import {z} from 'zod';
import {ROLES} from '../permissions.js';
import {PIN_HASH_PATTERN} from '../pinHash.js';
import {
  amountField,
  codeField,
  countField,
  createTextField,
  dateField,
  discountKindField,
  discountValueField,
  emailField,
  idField,
  isValidDiscount,
  longTextField,
  makeOptional,
  nameField,
  optionalIdField,
  percentField,
  quantityField,
  shortTextField,
  timestampField,
} from './fields.js';

export const LANGUAGES = ['en', 'de'];
export const FONT_FAMILIES = ['Poppins', 'Inter', 'Lora'];
export const FONT_SCALES = [0.9, 1, 1.15];
export const CATEGORY_COLORS = [
  'yellow',
  'orange',
  'blue',
  'purple',
  'green',
  'pink',
  'teal',
  'gray',
];
export const DEFAULT_ACCENT_COLOR = '#F2522E';

/** What users may edit in each mutable table. Forms validate with these. */
export const RECORD_INPUT_SCHEMAS = {
  stores: z.object({
    name: nameField,
    address: longTextField,
    phone: shortTextField,
    email: emailField,
    taxNumber: shortTextField,
    currency: z.string('required').regex(/^[A-Z]{3}$/, 'required'),
    taxRate: percentField,
    isTaxInclusive: z.boolean().default(false),
    cashIncrement: countField.max(1000, 'invalidAmount').default(0),
    discountLimit: percentField.default(25),
    invoiceDueDays: countField.max(365, 'invalidInteger').default(14),
    paperSize: z.enum(['A4', 'Letter']).default('A4'),
    receiptLang: z.enum(LANGUAGES).default('en'),
    receiptHeader: longTextField,
    receiptFooter: longTextField,
    accentColor: z
      .string()
      .regex(/^#[0-9a-fA-F]{6}$/, 'invalidColor')
      .default(DEFAULT_ACCENT_COLOR),
    fontFamily: z.enum(FONT_FAMILIES).default('Poppins'),
    fontScale: z.literal(FONT_SCALES).default(1),
  }),
  locations: z.object({name: nameField, address: longTextField}),
  users: z.object({
    name: nameField,
    role: z.enum(ROLES),
    pinHash: z.string().regex(PIN_HASH_PATTERN),
  }),
  categories: z.object({
    name: nameField,
    sortOrder: countField.default(0),
    color: z.enum(CATEGORY_COLORS).default('gray'),
  }),
  products: z.object({
    name: nameField,
    sku: shortTextField,
    barcode: shortTextField,
    categoryId: optionalIdField,
    supplierId: optionalIdField,
    // A null price is asked at the register.
    price: amountField.nullable(),
    cost: amountField.default(0),
    taxable: z.boolean().default(true),
    // A null rate follows the store's.
    taxRate: makeOptional(percentField),
    reorderLevel: countField.default(0),
    icon: makeOptional(createTextField(40)),
    photoId: optionalIdField,
  }),
  suppliers: z.object({
    name: nameField,
    contact: shortTextField,
    email: emailField,
    phone: shortTextField,
  }),
  customers: z.object({
    name: nameField,
    email: emailField,
    phone: shortTextField,
    address: longTextField,
    note: longTextField,
  }),
  discounts: z
    .object({
      name: nameField,
      kind: discountKindField,
      value: discountValueField,
      active: z.boolean().default(true),
    })
    .refine(isValidDiscount, {path: ['value'], error: 'invalidDiscount'}),
  promoCodes: z
    .object({
      code: codeField,
      discountId: idField,
      validFrom: dateField,
      validTo: dateField,
      maxUses: makeOptional(quantityField),
    })
    .refine(({validFrom, validTo}) => validFrom <= validTo, {
      path: ['validTo'],
      error: 'invalidDateRange',
    }),
  giftCards: z.object({
    code: codeField,
    issuedAt: timestampField,
    active: z.boolean().default(true),
  }),
  parkedSales: z.object({
    name: nameField,
    cartJson: createTextField(500_000),
    total: amountField,
    itemCount: countField,
    locationId: idField,
    userId: idField,
    createdAt: timestampField,
  }),
};

const VERSION_FIELDS = {
  id: idField,
  archived: z.boolean().default(false),
  deletedAt: makeOptional(timestampField),
  updatedAt: timestampField,
  deviceId: idField,
};

/** Mutable records as they are stored and synced, by table. */
export const RECORD_SCHEMAS = Object.fromEntries(
  Object.entries(RECORD_INPUT_SCHEMAS).map(([table, schema]) => [
    table,
    schema.safeExtend(VERSION_FIELDS),
  ]),
);
