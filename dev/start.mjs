/* `npm run dev`: starts the browser preview and, when it can, the Express server. */
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {createServer} from 'vite';

const resolvePath = relativePath =>
  path.resolve(import.meta.dirname, relativePath);

async function startPreview() {
  const preview = await createServer({
    configFile: resolvePath('vite.config.mjs'),
    clearScreen: false,
    // A second `npm run dev` takes the next free port.
    server: {strictPort: false},
  });
  return preview.listen();
}

/** Returns the running server, or null after printing why there is none. */
async function startApiServer(previewUrl) {
  try {
    if (!existsSync(resolvePath('../server/node_modules'))) {
      throw new Error(
        'Its packages are missing. Install them with:\n  npm ci --prefix server',
      );
    }
    const {startDevelopmentServer} = await import(
      '../server/dev/startDevelopmentServer.js'
    );
    return await startDevelopmentServer({corsOrigin: previewUrl});
  } catch (error) {
    console.log(
      `\nThe server did not start, so the preview runs standalone.\n${error.message}`,
    );
    return null;
  }
}

function printInstructions(previewUrl, apiServer) {
  const staff = JSON.parse(readFileSync(resolvePath('demo/staff.json')));
  console.log(`
Preview          ${previewUrl}
Second register  ${previewUrl}?device=second
Server           ${apiServer?.url ?? 'not running'}

Demo PINs`);
  for (const {name, role, pin} of staff) {
    console.log(`  ${pin}  ${name} (${role})`);
  }
  if (apiServer) {
    console.log(`
To join a register to the server, print a code and enter it in the register's settings:
  npm run -s --prefix server dev:join-code -- ${apiServer.url}
The first register that joins uploads its shop.`);
  }
}

const preview = await startPreview();
const [previewUrl] = preview.resolvedUrls.local;
const apiServer = await startApiServer(previewUrl);
printInstructions(previewUrl, apiServer);

// Vite ends the process on SIGTERM, and the server must not outlive it.
process.once('exit', () => apiServer?.stop());
process.once('SIGINT', () => process.exit());
