// Renders src/assets/images from src/assets/artwork. Run with `npm run images`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium';

interface ImageSpec {
  name: string;
  sizePx: number;
  /** SVG file names, bottom layer first. */
  layers: string[];
  /** The size of each layer relative to the image. Above 1, the layers are cropped. */
  scale: number;
  cornerRadiusPercent?: number;
}

const ASSET_DIRECTORY = path.join(__dirname, '../src/assets');
const ICON_LAYERS = ['background', 'foreground'];
// An adaptive icon's canvas is 108 dp, of which launchers show the central 72 dp.
const CROPPED_SCALE = 108 / 72;

const IMAGES: ImageSpec[] = [
  { name: 'icon', sizePx: 1024, layers: ICON_LAYERS, scale: CROPPED_SCALE },
  { name: 'iconDark', sizePx: 1024, layers: ['foreground'], scale: CROPPED_SCALE },
  { name: 'adaptiveBackground', sizePx: 432, layers: ['background'], scale: 1 },
  { name: 'adaptiveForeground', sizePx: 432, layers: ['foreground'], scale: 1 },
  { name: 'adaptiveMonochrome', sizePx: 432, layers: ['glyph'], scale: 48 / 108 },
  { name: 'notification', sizePx: 96, layers: ['glyph'], scale: 1 },
  {
    name: 'splash',
    sizePx: 512,
    layers: ICON_LAYERS,
    scale: CROPPED_SCALE,
    cornerRadiusPercent: 26,
  },
];

function createHtml({ layers, scale, cornerRadiusPercent = 0 }: ImageSpec): string {
  const backgrounds = layers.map((layer) => {
    const base64 = readFileSync(path.join(ASSET_DIRECTORY, 'artwork', `${layer}.svg`), 'base64');
    return `url(data:image/svg+xml;base64,${base64}) center / ${scale * 100}% no-repeat`;
  });
  return `<div style="position: fixed; inset: 0; border-radius: ${cornerRadiusPercent}%;
    background: ${backgrounds.reverse().join(', ')}"></div>`;
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
    await page.setContent(createHtml(image));
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, 'images', `${image.name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderImages();
