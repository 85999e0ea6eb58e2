import { chromium } from '@playwright/test';

import { LIGHT_COLORS } from '@/styles/colors';

import { getChromiumLaunchOptions } from './chromiumLaunchOptions';

const ICON_SIZE = 1024;
const { accent, highlight, onHighlight, onDark } = LIGHT_COLORS;
const STROKE = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';

function drawCorners(color: string): string {
  const corner = 'M196 340v-64a80 80 0 0 1 80-80h64';
  return [0, 90, 180, 270]
    .map(
      (angle) =>
        `<path d="${corner}" transform="rotate(${angle} 512 512)" stroke="${color}" stroke-width="56" ${STROKE}/>`,
    )
    .join('');
}

function drawHighlight(fillColor: string, letterColor: string): string {
  return `<g transform="rotate(-6 512 512)">
    <rect x="280" y="362" width="464" height="300" rx="64" fill="${fillColor}"/>
    <path d="M390 440l58 148 64-128 64 128 58-148" stroke="${letterColor}" stroke-width="58" ${STROKE}/>
  </g>`;
}

/** Android masks an adaptive icon down to a circle of 61% of its width. */
function fitSafeZone(content: string): string {
  return `<g transform="translate(512 512) scale(0.66) translate(-512 -512)">${content}</g>`;
}

const MARK = drawCorners(onDark) + drawHighlight(highlight, onHighlight);
const MONOCHROME_MARK = `<mask id="mark">${drawCorners('white')}${drawHighlight('white', 'black')}</mask>
  <rect width="1024" height="1024" mask="url(#mark)"/>`;

const SVG_CONTENT_BY_PATH = {
  'assets/icon.png': `<rect width="1024" height="1024" fill="${accent}"/>${MARK}`,
  'assets/splash-icon.png': `<rect width="1024" height="1024" rx="240" fill="${accent}"/>${MARK}`,
  'assets/adaptive-icon.png': fitSafeZone(MARK),
  'assets/monochrome-icon.png': fitSafeZone(MONOCHROME_MARK),
};

async function drawAppIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [path, content] of Object.entries(SVG_CONTENT_BY_PATH)) {
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 1024 1024">${content}</svg>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawAppIcons();
