/* Builds the preview, serves it on a free port, and sends its address to the parent process. */
import path from 'node:path';
import {build, preview} from 'vite';

const config = {
  configFile: path.resolve(import.meta.dirname, '../../dev/vite.config.mjs'),
  logLevel: 'warn',
};

await build(config);
const server = await preview({
  ...config,
  preview: {host: '127.0.0.1', port: 0},
});
process.on('disconnect', () => process.exit());
process.send(server.resolvedUrls.local[0]);
