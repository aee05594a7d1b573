import {createServices} from 'services/createServices';
import STAFF from './staff.json';

// PLACEHOLDER: catalogue, customers, promotions and sales history.
export async function seedDemoShopOnce(platform) {
  const services = await createServices(platform);
  if ((await services.shop.getShop()).store) {
    return;
  }
  const [owner, ...employees] = STAFF;
  const actorId = await services.shop.setUpShop({
    name: 'Corner Pantry',
    locationName: 'Main Street',
    ownerName: owner.name,
    pin: owner.pin,
    pinConfirmation: owner.pin,
    currency: 'USD',
    taxRate: 8,
  });
  for (const values of employees) {
    await services.records.saveRecord({actorId, table: 'users', values});
  }
}
