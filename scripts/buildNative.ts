// Exports the release for both phones, and fails if it holds anything from dev/ or test/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { expoExport } from './expoExport';

const readJson = (path: string) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));

expoExport('.', '--platform ios --platform android --source-maps');

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const sources: string[] = readJson(`${bundle}.map`).sources;
  assert(sources.includes('/src/App.tsx'), `The ${platform} source map does not list the app.`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
