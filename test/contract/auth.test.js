import {LOCKOUT_MS} from '@tillwell/core';
import {pushMutations, storeMutations} from 'server/test/support/apiClient';
import {PIN} from 'server/test/support/shop';
import {describeHosts} from './describeHosts';

const WRONG_PIN = '000000';

describeHosts(shop => {
  const postPin = ({id: userId}, pin) =>
    shop.owner.client.post('/auth/login', {userId, pin});

  function editUser(user, changes) {
    const {client, factory} = shop.owner;
    const updatedAt = user.updatedAt + 1;
    return storeMutations(client, [
      factory.createUserEdit({...user, ...changes, updatedAt}),
    ]);
  }

  test('the right PIN returns the user and a token', async () => {
    const user = await shop.addUser('manager');

    const {body} = await postPin(user, PIN);

    expect(body.user).toEqual({id: user.id, name: user.name, role: 'manager'});
    const client = shop.anonymousClient.withToken(body.token);
    expect((await client.get('/rejected-mutations')).status).toBe(200);
  });

  test('a device that has not joined cannot try a PIN', async () => {
    const {status, body} = await shop.anonymousClient.post('/auth/login', {
      userId: (await shop.addUser('cashier')).id,
      pin: PIN,
    });

    expect([status, body.code]).toEqual([401, 'unauthorized']);
  });

  test('an unknown user gives 404', async () => {
    expect((await postPin({id: 'unknown'}, PIN)).status).toBe(404);
  });

  test('the right PIN resets the count of tries left', async () => {
    const user = await shop.addUser('cashier');
    const counts = [];

    for (const pin of [WRONG_PIN, WRONG_PIN, PIN, WRONG_PIN]) {
      counts.push((await postPin(user, pin)).body.count);
    }

    expect(counts).toEqual([4, 3, undefined, 4]);
  });

  test('of eight parallel wrong PINs, the fifth and later give 423', async () => {
    const user = await shop.addUser('cashier');

    const replies = await Promise.all(
      Array.from({length: 8}, () => postPin(user, WRONG_PIN)),
    );

    expect(replies.map(({status}) => status).sort()).toEqual([
      401, 401, 401, 401, 423, 423, 423, 423,
    ]);
  });

  test('a locked user is refused with the right PIN too', async () => {
    const user = await shop.addUser('cashier');
    await Promise.all(Array.from({length: 5}, () => postPin(user, WRONG_PIN)));

    const {status, body} = await postPin(user, PIN);

    expect(status).toBe(423);
    expect(body.lockedUntil).toEqual(expect.any(Number));
    expect(body.remainingMs).toBeGreaterThan(0);
    expect(body.remainingMs).toBeLessThanOrEqual(LOCKOUT_MS);
  });

  test("a cashier's token with the owner's id in it is refused", async () => {
    const {client, userId} = await shop.addRegister('cashier');
    const editedToken = client.token.replace(userId, shop.owner.userId);

    const {status} = await client.withToken(editedToken).get('/devices');

    expect(status).toBe(401);
  });

  test('a demotion applies to an existing session', async () => {
    const {client, factory, user} = await shop.addRegister('manager');

    await editUser(user, {role: 'cashier'});

    const [result] = await pushMutations(client, [factory.createProductEdit()]);
    expect(result.status).toBe(403);
  });

  test('archiving a user ends their session', async () => {
    const {client, user} = await shop.addRegister('manager');

    await editUser(user, {archived: true});

    expect((await client.get('/sync')).status).toBe(401);
  });
});
