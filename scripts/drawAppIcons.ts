import { chromium } from '@playwright/test';

import { palettes } from '../src/constants/colors';
import { launchOptions } from './chromium';

const { page: ground, accent, now, strong } = palettes.dark;

/** A dial whose rim is three steps running backward from the target at twelve. */
function mark(scale, [rim, target, hands] = [accent, now, strong]) {
  const point = (degrees) => {
    const angle = (degrees * Math.PI) / 180;
    return `${30 * Math.sin(angle)} ${-30 * Math.cos(angle)}`;
  };
  const step = (from, to) => `M${point(from)} A30 30 0 0 0 ${point(to)}`;
  return `<g transform="scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="${step(-27, -78)} ${step(-100, -178)} ${step(-200, -292)}" stroke="${rim}" stroke-width="8"/>
    <path d="M-8 -30 L2 -37.5 V-22.5 Z" transform="rotate(62)" fill="${rim}" stroke="${rim}" stroke-width="3"/>
    <circle cy="-30" r="6.5" fill="${target}"/>
    <path d="M0 -15 V0 L-10 7" stroke="${hands}" stroke-width="6"/>
  </g>`;
}

const tile = (radius) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${ground}"/>`;

const pictures = {
  icon: [1024, tile(0) + mark(1)],
  'adaptive-icon': [1024, mark(0.7)],
  'notification-icon': [96, mark(1.25, ['white', 'white', 'white'])],
  splash: [512, tile(23) + mark(1)],
  favicon: [64, tile(23) + mark(1.1)],
};

async function draw() {
  const browser = await chromium.launch(launchOptions);
  for (const [name, [size, shapes]] of Object.entries(pictures)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg display="block" viewBox="-50 -50 100 100">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

draw();
