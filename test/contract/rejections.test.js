import {
  pullRows,
  pushMutations,
  storeMutations,
} from 'server/test/support/apiClient';
import {createMutationFactory} from 'server/test/support/mutations';
import {logIn} from 'server/test/support/shop';
import {describeHosts} from './describeHosts';

const NESTING_DEPTH = 20_000;

/** Each edits a valid sale in place. */
const SALE_FAULTS = {
  'a wrong total': ({rows}) => (rows.orders[0].total -= 1),
  'a short payment': ({rows}) => (rows.payments[0].amount -= 1),
  'a wrong stock move': ({rows}) => (rows.stockMoves[0].delta = 5),
  'a fractional price': ({rows}) => (rows.orderLines[0].unitPrice = 0.5),
  'a line of another order': ({rows}) => (rows.orderLines[0].orderId = 'other'),
  'a repeated row': ({rows}) => rows.payments.push(rows.payments[0]),
  'NUL in a name': ({rows}) => (rows.orderLines[0].nameSnapshot = 'a\0'),
  'NUL in a table name': ({rows}) => (rows['\0'] = []),
  'a table of another type': ({rows}) => (rows.users = []),
  'an unknown type': sale => (sale.type = 'constructor'),
  "another device's id": sale => (sale.deviceId = 'other'),
};

describeHosts(shop => {
  async function findRejection({id}) {
    const {body} = await shop.owner.client.get('/rejected-mutations');
    return body.rejections.find(rejection => rejection.id === id);
  }

  test.each(Object.keys(SALE_FAULTS))(
    'a sale with %s gives 422 and blocks no other',
    async fault => {
      const {client, factory} = shop.owner;
      const [faultySale, sale] = [factory.createSale(), factory.createSale()];
      SALE_FAULTS[fault](faultySale);

      const changes = await shop.pullChanges(async () => {
        const results = await pushMutations(client, [faultySale, sale]);
        expect(results.map(({status}) => status)).toEqual([422, 200]);
      });

      expect(changes).toEqual([sale]);
      expect((await findRejection(faultySale)).status).toBe(422);
    },
  );

  test('a deeply nested mutation gives 422', async () => {
    const rows = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);

    const {body} = await shop.owner.client.post(
      '/sync',
      `{"mutations": [{"id": "nested", "rows": ${rows}}]}`,
    );

    expect(body.results).toMatchObject([{id: 'nested', status: 422}]);
  });

  test('stored rows under a new mutation id give 422', async () => {
    const {client, factory} = shop.owner;
    const sale = factory.createSale();
    await storeMutations(client, [sale]);

    const [result] = await pushMutations(client, [{...sale, id: 'copy'}]);

    expect(result.status).toBe(422);
  });

  describe.each([
    ["a cashier's session", 'cashier'],
    ['a device token', undefined],
  ])("%s, with the owner's id in the body,", (_, role) => {
    let client;
    let factory;
    let sale;
    let user;

    beforeAll(async () => {
      const register = await shop.addRegister(role);
      client = register.client;
      factory = createMutationFactory({...register, userId: shop.owner.userId});
      user = register.user ?? (await shop.addUser('cashier'));
      sale = factory.createSale();
      await storeMutations(client, [sale]);
    });

    test.each([
      ['refund', () => factory.createRefund(sale)],
      ['trash an order', () => factory.createTrash(sale)],
      ['change a price', () => factory.createProductEdit({price: 1})],
      [
        'change a role',
        () =>
          factory.createUserEdit({
            ...user,
            role: 'owner',
            updatedAt: user.updatedAt + 1,
          }),
      ],
    ])('cannot %s', async (action, createMutation) => {
      const changes = await shop.pullChanges(async () => {
        for (const isRecovery of [false, true]) {
          const [result] = await pushMutations(client, [createMutation()], {
            isRecovery,
          });
          expect(result).toMatchObject({status: 403, code: 'forbidden'});
        }
      });

      expect(changes).toEqual([]);
    });

    test('cannot list rejections', async () => {
      expect((await client.get('/rejected-mutations')).status).toBe(403);
    });
  });

  test('a refused refund is listed until a manager sends it', async () => {
    const {client, factory, deviceId} = await shop.addRegister('cashier');
    const manager = await shop.addUser('manager');
    const sale = factory.createSale();
    const refund = factory.createRefund(sale);
    await pushMutations(client, [sale, refund]);
    await pushMutations(client, [refund]);
    expect(await findRejection(refund)).toMatchObject({
      deviceId,
      type: 'refund',
      amount: -1500,
    });

    const session = await logIn({client, deviceId}, {userId: manager.id});
    await storeMutations(session.client, [refund]);

    expect(await findRejection(refund)).toBeUndefined();
    expect(await pullRows(client, 'refunds')).toEqual(refund.rows.refunds);
  });
});
