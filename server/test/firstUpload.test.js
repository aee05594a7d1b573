import {parseJoinCode} from '@tillwell/core';
import {createApiClient, pushMutations} from './support/apiClient.js';
import {createJoinRequest, startUpload} from './support/shop.js';
import {startTestServer} from './support/startTestServer.js';

let server;

beforeEach(async () => {
  server = await startTestServer();
});

afterEach(() => server.stop());

async function joinEmptyDevice() {
  const {secret} = parseJoinCode(await server.createJoinCode());
  const request = createJoinRequest({secret});
  return createApiClient(server.url).post('/devices', request);
}

test('an empty server refuses a device that brings no store', async () => {
  expect((await joinEmptyDevice()).body.code).toBe('hostEmpty');
});

test('admits other devices only once the upload is complete', async () => {
  const {register} = await startUpload(server);
  expect((await joinEmptyDevice()).body.code).toBe('uploadInProgress');

  await register.client.post('/sync/upload-completion');

  expect((await joinEmptyDevice()).body).toMatchObject({
    registerNumber: 2,
    isUploadRequired: false,
  });
});

test("the uploader's credential loses the owner's rights on completion", async () => {
  const {client, factory} = (await startUpload(server)).register;
  const pushProduct = async () =>
    (await pushMutations(client, [factory.createProductEdit()]))[0].status;
  expect(await pushProduct()).toBe(200);

  await client.post('/sync/upload-completion');

  expect(await pushProduct()).toBe(403);
});
