import {openDevice} from './devices';

async function listProducts({services}) {
  const users = await services.auth.listLoginUsers();
  const actorId = users.find(user => user.role === 'owner').id;
  return services.products.searchProducts({actorId, offset: 0, limit: 100});
}

test('the demo shop is seeded once, with low and sold-out stock', async () => {
  const device = await openDevice({name: 'demo'});
  const products = await listProducts(device);
  await device.restart();

  expect(products).toHaveLength(60);
  expect(
    Object.fromEntries(products.map(({name, stock}) => [name, stock])),
  ).toMatchObject({
    'Almond croissant': 18,
    'Beeswax candle': 3,
    'Free-range eggs': 0,
  });
  expect(await listProducts(device)).toEqual(products);
});
