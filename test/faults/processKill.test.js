import fc from 'fast-check';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {createTestShop} from '../createTestShop';
import {openRecoverableDatabase} from './openRecoverableDatabase';

const KILL_DELAYS_MS = fc.sample(fc.integer({min: 1, max: 60}), 8);
const INITIAL_STOCK = 100000;

let directory;
beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tillwell-kill-'));
});
afterEach(() => fs.rmSync(directory, {recursive: true}));

/** Kills a selling process `delayMs` after its first sale; returns the order ids that it reported. */
async function sellAndKill(filePath, delayMs) {
  const child = spawn(
    process.execPath,
    [
      '-r',
      '@babel/register',
      path.join(__dirname, 'sellUntilKilled.js'),
      filePath,
    ],
    {stdio: ['ignore', 'pipe', 'inherit']},
  );
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  await Promise.race([once(child.stdout, 'data'), closed]);
  await sleep(delayMs);
  child.kill('SIGKILL');
  await closed;
  return output.split('\n').filter(Boolean);
}

test('a process killed during sales keeps every completed sale, whole', async () => {
  const filePath = path.join(directory, 'shop.db');
  const shop = await createTestShop(
    {},
    {database: openRecoverableDatabase(filePath)},
  );
  await shop.addProduct({stock: INITIAL_STOCK});
  shop.platform.database.close();

  const completedIds = [];
  for (const delayMs of KILL_DELAYS_MS) {
    completedIds.push(...(await sellAndKill(filePath, delayMs)));
  }

  const {selectAll, close} = openRecoverableDatabase(filePath);
  const orderIds = selectAll("SELECT id FROM orders WHERE status = 'paid'").map(
    order => order.id,
  );
  expect(completedIds.length).toBeGreaterThanOrEqual(KILL_DELAYS_MS.length);
  expect(orderIds).toEqual(expect.arrayContaining(completedIds));
  expect(
    selectAll(
      'SELECT quantity, (SELECT COUNT(*) FROM payments) AS paymentCount FROM stockLevels',
    ),
  ).toEqual([
    {quantity: INITIAL_STOCK - orderIds.length, paymentCount: orderIds.length},
  ]);
  expect(selectAll('PRAGMA integrity_check')).toEqual([
    {integrity_check: 'ok'},
  ]);
  close();
}, 300000);
