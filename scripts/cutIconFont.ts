import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

import { glyphs } from '../src/constants/glyphs';

const solid = require.resolve('@fortawesome/fontawesome-free/webfonts/fa-solid-900.ttf');
const licenceNameIds = [0, 13, 14];

subsetFont(readFileSync(solid), String.fromCodePoint(...Object.values(glyphs)), {
  targetFormat: 'sfnt',
  preserveNameIds: licenceNameIds,
}).then((font) => writeFileSync('assets/icons.ttf', font));
