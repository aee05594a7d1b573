/* Sells on the database file in argv[2], and prints each order id once its sale is complete. */
import fs from 'node:fs';
import {createServices} from 'services/createServices';
import {createTestPlatform} from '../createTestPlatform';
import {openRecoverableDatabase} from './openRecoverableDatabase';
import {createShopFixture} from '../shopFixture';

const MAX_SALE_COUNT = 10000;

async function sellUntilKilled(filePath) {
  const services = await createServices(
    createTestPlatform({database: openRecoverableDatabase(filePath)}),
  );
  const [owner] = await services.auth.listLoginUsers();
  const [product] = await services.products.searchProducts({actorId: owner.id});
  const shop = createShopFixture(services, owner.id);
  for (let count = 0; count < MAX_SALE_COUNT; count++) {
    fs.writeSync(process.stdout.fd, `${await shop.sell([{product}])}\n`);
  }
}

sellUntilKilled(process.argv[2]);
