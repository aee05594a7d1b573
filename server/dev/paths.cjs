// CommonJS, because the app's Jest setup cannot evaluate `import.meta`.
const path = require('node:path');

exports.CLI_PATH = path.join(__dirname, '../src/cli.js');
exports.OPENAPI_PATH = path.join(__dirname, '../openapi.yaml');
