import {LOCKOUT_MS, MAX_PIN_FAILURES} from '@tillwell/core';
import {pbkdf2Sync, randomBytes} from 'node:crypto';
import {createTestShop} from 'test/createTestShop';
import {TEST_PINS} from 'test/shopFixture';
import {createServices} from './createServices';
import {hashPin} from './pins';

const WRONG_PIN = '0000';

let shop;
const verifyPin = (
  pin,
  {userId = shop.ownerId, services = shop.services} = {},
) => services.auth.verifyPin({userId, pin});

/** Returns the last refusal. */
async function failAttempts(attemptCount) {
  let refusal;
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    refusal = await verifyPin(WRONG_PIN).catch(error => error);
  }
  return refusal;
}

beforeEach(async () => {
  shop = await createTestShop();
});

test('the correct PIN returns the user without the hash', async () => {
  expect(await verifyPin(TEST_PINS.owner)).toEqual({
    id: shop.ownerId,
    name: 'Olivia',
    role: 'owner',
  });
});

test('a wrong PIN reports the attempts that are left', async () => {
  expect(await failAttempts(2)).toMatchObject({
    code: 'wrongPin',
    details: {count: 3},
  });
});

test('a correct PIN resets the failure count', async () => {
  await failAttempts(MAX_PIN_FAILURES - 1);
  await verifyPin(TEST_PINS.owner);

  expect(await failAttempts(1)).toMatchObject({details: {count: 4}});
});

test('a removed user cannot sign in', async () => {
  const userId = await shop.addUser('cashier');
  await shop.services.records.removeRecord({
    actorId: shop.ownerId,
    table: 'users',
    id: userId,
  });

  await expect(verifyPin(TEST_PINS.cashier, {userId})).rejects.toMatchObject({
    code: 'notFound',
  });
});

describe('after five wrong PINs', () => {
  let refusal;
  beforeEach(async () => {
    refusal = await failAttempts(MAX_PIN_FAILURES);
  });

  test('the user is locked for 60 s', () => {
    expect(refusal).toMatchObject({
      code: 'pinLocked',
      details: {lockedUntil: shop.platform.clock.time + LOCKOUT_MS},
    });
  });

  test('the correct PIN is refused, also after a restart', async () => {
    shop.platform.clock.advance(LOCKOUT_MS - 1);
    const services = await createServices(shop.platform);

    await expect(verifyPin(TEST_PINS.owner, {services})).rejects.toMatchObject({
      code: 'pinLocked',
    });
  });

  test.each([
    ['once 60 s have passed', LOCKOUT_MS],
    ['when the clock was set back', -1000],
  ])('the correct PIN is accepted %s', async (title, durationMs) => {
    shop.platform.clock.advance(durationMs);

    expect(await verifyPin(TEST_PINS.owner)).toMatchObject({role: 'owner'});
  });

  test('another user can sign in', async () => {
    const userId = await shop.addUser('cashier');

    expect(await verifyPin(TEST_PINS.cashier, {userId})).toMatchObject({
      id: userId,
    });
  });
});

describe('after prepareVerification', () => {
  const prepare = (pin, userId = shop.ownerId) =>
    shop.services.auth.prepareVerification({userId, pin});

  test('the prepared PIN is accepted if it is correct', async () => {
    await prepare(TEST_PINS.owner);

    expect(await verifyPin(TEST_PINS.owner)).toMatchObject({id: shop.ownerId});
  });

  test('a PIN other than the prepared one is checked by itself', async () => {
    await prepare(TEST_PINS.owner);

    await expect(verifyPin(WRONG_PIN)).rejects.toMatchObject({
      code: 'wrongPin',
    });
  });

  test("one user's prepared PIN does not admit another", async () => {
    const cashierId = await shop.addUser('cashier');
    await prepare(TEST_PINS.cashier, cashierId);

    await expect(verifyPin(TEST_PINS.cashier)).rejects.toMatchObject({
      code: 'wrongPin',
    });
  });

  test('a wrong PIN has used no attempt', async () => {
    await prepare(WRONG_PIN);

    await expect(verifyPin(WRONG_PIN)).rejects.toMatchObject({
      details: {count: MAX_PIN_FAILURES - 1},
    });
  });
});

test("hashPin agrees with Node's PBKDF2-SHA256, which the server uses", () => {
  const [, iterations, salt, digest] = hashPin('4821', {
    getBytes: randomBytes,
  }).split('$');

  expect(digest).toBe(
    pbkdf2Sync('4821', salt, Number(iterations), 32, 'sha256').toString('hex'),
  );
});
