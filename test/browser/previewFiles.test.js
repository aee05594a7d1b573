import {openDevice} from './devices';

test('a file of the preview outlives a reload', async () => {
  const {page, restart} = await openDevice();
  await page.evaluate(async () => {
    const {files} = window.tillwell.services.platform;
    const directory = `${files.documentDirectory}/notes`;
    await files.makeDirectory(directory);
    await files.writeFile(`${directory}/final`, 'replaced');
    await files.writeFile(`${directory}/draft`, 'Grö');
    await files.appendFile(`${directory}/draft`, 'ße');
    await files.moveFile(`${directory}/draft`, `${directory}/final`);
  });

  await restart();

  const texts = await page.evaluate(async () => {
    const {files} = window.tillwell.services.platform;
    const entries = await files.listDirectory(
      `${files.documentDirectory}/notes`,
    );
    return Promise.all(
      entries.map(async ({path}) => (await files.readBytes(path)).toString()),
    );
  });
  expect(texts).toEqual(['Größe']);
});
