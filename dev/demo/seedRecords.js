import {addDays} from '@tillwell/core';
import {
  CUSTOMERS,
  DEPARTMENTS,
  DISCOUNTS,
  PROMO_CODES,
  SHRINKAGE_BY_NAME,
  TAX_RATES_BY_CATEGORY,
} from './catalog';
import STAFF from './staff.json';

const REORDER_LEVEL = 5;

/** Returns an EAN-13 from the range reserved for use inside a shop. */
function createBarcode(serialNumber) {
  const digits = `20${String(serialNumber).padStart(10, '0')}`;
  const checksum = [...digits].reduce(
    (sum, digit, index) => sum + digit * (index % 2 ? 3 : 1),
    0,
  );
  return digits + ((10 - (checksum % 10)) % 10);
}

async function seedStore(services) {
  const [owner] = STAFF;
  const actorId = await services.shop.setUpShop({
    name: 'Corner Pantry',
    locationName: 'Main Street',
    ownerName: owner.name,
    pin: owner.pin,
    pinConfirmation: owner.pin,
    currency: 'USD',
    taxRate: 8,
    paperSize: 'Letter',
  });
  await services.shop.updateStore({
    actorId,
    values: {
      address: '12 Main Street\nMadison, WI 53703',
      phone: '555-0100',
      email: 'hello@cornerpantry.example.com',
      receiptFooter: 'Thank you for shopping local!',
    },
  });
  return actorId;
}

async function seedProducts(services, actorId, addRecords) {
  const products = [];
  for (const [sortOrder, department] of DEPARTMENTS.entries()) {
    const [category] = await addRecords('categories', [
      {...department.category, sortOrder},
    ]);
    const [supplier] = await addRecords('suppliers', [department.supplier]);
    for (const [
      name,
      icon,
      price,
      cost,
      stock,
      popularity,
    ] of department.products) {
      const serialNumber = 101 + products.length;
      const values = {
        name,
        icon,
        price,
        cost,
        sku: `${category.name.slice(0, 3).toUpperCase()}-${serialNumber}`,
        barcode: createBarcode(serialNumber),
        categoryId: category.id,
        supplierId: supplier.id,
        taxRate: TAX_RATES_BY_CATEGORY[category.name] ?? null,
        reorderLevel: REORDER_LEVEL,
      };
      const id = await services.products.saveProduct({actorId, values});
      products.push({
        id,
        values,
        price,
        stock,
        popularity,
        shrinkage: SHRINKAGE_BY_NAME[name] ?? 0,
      });
    }
  }
  return products;
}

/** Creates the store and its records, and returns those that the history refers to. */
export async function seedRecords(services, today) {
  const actorId = await seedStore(services);
  async function addRecords(table, valueSets) {
    const records = [];
    for (const values of valueSets) {
      records.push(await services.records.saveRecord({actorId, table, values}));
    }
    return records;
  }

  const [manager, cashier] = await addRecords('users', STAFF.slice(1));
  const [market] = await addRecords('locations', [
    {name: 'Market Hall', address: 'Stall 14, Capitol Square'},
  ]);
  const discounts = await addRecords('discounts', DISCOUNTS);
  const {location} = await services.shop.getShop();
  return {
    ownerId: actorId,
    managerId: manager.id,
    cashierId: cashier.id,
    mainLocationId: location.id,
    marketLocationId: market.id,
    discounts,
    products: await seedProducts(services, actorId, addRecords),
    customers: await addRecords('customers', CUSTOMERS),
    promoCodes: await addRecords(
      'promoCodes',
      PROMO_CODES.map(({discountName, firstDay, lastDay, ...values}) => ({
        ...values,
        discountId: discounts.find(({name}) => name === discountName).id,
        validFrom: addDays(today, firstDay),
        validTo: addDays(today, lastDay),
      })),
    ),
  };
}
