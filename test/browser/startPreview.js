const {fork} = require('node:child_process');
const path = require('node:path');

module.exports = async function startPreview() {
  const serverProcess = fork(path.join(__dirname, 'servePreview.mjs'), {
    env: {...process.env, NODE_ENV: 'production'},
  });
  globalThis.previewProcess = serverProcess;
  process.env.PREVIEW_URL = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', exitCode =>
      reject(new Error(`The preview build exited with code ${exitCode}`)),
    );
  });
};
