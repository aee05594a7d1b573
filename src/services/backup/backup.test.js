import {DAY_MS} from '@tillwell/core';
import {createTestShop} from 'test/createTestShop';

let shop;
let backup;
beforeEach(async () => {
  shop = await createTestShop();
  backup = shop.services.backup;
});

const getStatus = () => backup.getBackupStatus({actorId: shop.ownerId});

async function listDates(expectedReason) {
  return (await getStatus()).backups
    .filter(({reason}) => reason === expectedReason)
    .map(({date}) => date);
}

async function backUpDaily(dayCount) {
  for (let day = 0; day < dayCount; day++) {
    await backup.ensureDailyBackup();
    shop.platform.clock.advance(DAY_MS);
  }
}

test('a backup is one JSON document with its format version', async () => {
  await shop.addProduct();

  const bytes = await shop.platform.files.readBytes(
    await backup.createBackup({reason: 'manual'}),
  );

  expect(JSON.parse(bytes.toString())).toMatchObject({
    format: 'tillwell-backup',
    version: 1,
    mutations: [{type: 'setup'}, {type: 'product'}],
    summary: {counts: {products: 1, customers: 0, orders: 0}},
  });
});

test('each local date gets one daily backup', async () => {
  shop.platform.clock.utcOffset = 11 * 60;
  await backup.ensureDailyBackup();
  await backup.ensureDailyBackup();
  shop.platform.clock.advance(DAY_MS / 12);
  await backup.ensureDailyBackup();

  expect(await listDates('daily')).toEqual(['2026-03-11', '2026-03-10']);
});

test('the last 7 daily backups are kept, whatever other backups are made', async () => {
  await backUpDaily(9);
  for (let index = 0; index < 8; index++) {
    await backup.createBackup({reason: 'safety'});
    await backup.backUpNow({actorId: shop.ownerId});
  }

  expect(await listDates('daily')).toEqual(
    [18, 17, 16, 15, 14, 13, 12].map(day => `2026-03-${day}`),
  );
  expect(await listDates('safety')).toHaveLength(3);
});

test('a backup survives a clock that was set back', async () => {
  await backUpDaily(7);
  shop.platform.clock.time = Date.UTC(2020, 0, 1);

  await backup.ensureDailyBackup();

  expect(await listDates('daily')).toContain('2020-01-01');
});

test('an interrupted backup leaves no file and replaces none', async () => {
  await backUpDaily(7);
  const {files} = shop.platform;
  const expectedFiles = await files.listDirectory('/documents/backups');
  const {appendFile} = files;
  files.appendFile = jest
    .fn(() => Promise.reject(new Error('ENOSPC')))
    .mockImplementationOnce(appendFile);

  await expect(backup.ensureDailyBackup()).rejects.toThrow('ENOSPC');

  expect(await files.listDirectory('/documents/backups')).toEqual(
    expectedFiles,
  );
});

test('sharing a backup records when it left the device', async () => {
  await backup.ensureDailyBackup();
  const [dailyBackup] = (await getStatus()).backups;

  await backup.sendBackup({
    actorId: shop.ownerId,
    backup: dailyBackup,
    destination: 'share',
  });

  expect(shop.platform.share.sharedFiles).toMatchObject([
    {name: 'tillwell-backup_2026-03-10_120000.json'},
  ]);
  expect((await getStatus()).lastCopy.createdAt).toBe(shop.platform.clock.time);
});

test('a cancelled save records no copy', async () => {
  shop.platform.documents.saveFile = async () => false;

  await backup.sendBackup({actorId: shop.ownerId, destination: 'save'});

  expect((await getStatus()).lastCopy).toBeNull();
});

test("a backup holds neither the host's token secret nor the keychain", async () => {
  const {database, keychain, files} = shop.platform;
  database.selectAll("UPDATE hostState SET tokenSecret = 'top-secret'");
  await keychain.setItem('smtpPassword', 'top-secret');

  const bytes = await files.readBytes(
    await backup.createBackup({reason: 'manual'}),
  );

  expect(bytes.toString()).not.toContain('top-secret');
});

test.each([
  'backUpNow',
  'getBackupStatus',
  'sendBackup',
  'inspectBackup',
  'restoreBackup',
])('a manager cannot call %s', async method => {
  await expect(
    backup[method]({actorId: await shop.addUser('manager')}),
  ).rejects.toMatchObject({code: 'forbidden'});
});
