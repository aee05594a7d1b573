/* Writes openapi.yaml. With `--check`, fails instead when the file is stale. */
import {readFileSync, writeFileSync} from 'node:fs';
import {stringify} from 'yaml';
import {createOpenApiDocument} from './createOpenApiDocument.js';

const fileUrl = new URL('../openapi.yaml', import.meta.url);
const text = `# Generated from the zod schemas by \`npm run openapi\`. Do not edit.
${stringify(createOpenApiDocument(), {aliasDuplicateObjects: false})}`;

if (!process.argv.includes('--check')) {
  writeFileSync(fileUrl, text);
} else if (readFileSync(fileUrl, 'utf8') !== text) {
  console.error(
    'server/openapi.yaml is stale. Run `npm run openapi --prefix server`, then `npm run api:types`.',
  );
  process.exitCode = 1;
}
