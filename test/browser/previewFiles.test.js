import {openDevice} from './devices';

test('a file of the preview outlives a reload', async () => {
  const {page, restart} = await openDevice();
  const callFiles = (...call) =>
    page.evaluate(
      request =>
        window.tillwell.services.platform.files[request.method].apply(
          null,
          request.args,
        ),
      {method: call[0], args: call.slice(1)},
    );
  const directory = await page.evaluate(
    () => `${window.tillwell.services.platform.files.documentDirectory}/notes`,
  );
  const path = `${directory}/final`;
  await callFiles('makeDirectory', directory);
  await callFiles('writeFile', path, 'replaced');
  await callFiles('writeFile', `${directory}/draft`, 'Grö');
  await callFiles('appendFile', `${directory}/draft`, 'ße');
  await callFiles('moveFile', `${directory}/draft`, path);

  await restart();

  expect(await callFiles('listDirectory', directory)).toEqual([
    {name: 'final', path, size: 7},
  ]);
  expect(Buffer.from(await callFiles('readBytes', path)).toString()).toBe(
    'Größe',
  );
});
