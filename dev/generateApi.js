// `npm run generate:api` writes the OpenAPI file and the app's types. With `--check`, it fails if they are stale.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getServerProgram } from './environment/processes';
import { ROOT_DIRECTORY } from './environment/settings';

const OPENAPI_FILE = 'server/openapi.json';
const TYPES_FILE = 'src/api/schema.d.ts';

function generateFile(file, program, args) {
  const content = execFileSync(program, args, { cwd: ROOT_DIRECTORY, encoding: 'utf8', maxBuffer: 2 ** 26 });
  const filePath = path.join(ROOT_DIRECTORY, file);
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
    console.error(`${file} is stale. Run: npm run generate:api`);
    process.exit(1);
  }
}

generateFile(OPENAPI_FILE, getServerProgram('purser'), ['print-openapi']);
generateFile(TYPES_FILE, path.join(ROOT_DIRECTORY, 'node_modules/.bin/openapi-typescript'), [OPENAPI_FILE]);
