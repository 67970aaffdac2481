import path from 'node:path';
import sharp from 'sharp';
import {COLORS} from '../../src/theme';
import {PIXEL_RATIO, VIEWPORT, type Screens} from './captureScreens';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/screenshots');

const SCREEN_NAMES_BY_FILE: Record<string, (keyof Screens)[]> = {
  'overview.png': [
    'signIn',
    'wearerHome',
    'countdown',
    'network',
    'guardianHome',
    'guardianAlert',
  ],
  'wearer.png': ['wearerHome', 'countdown', 'acknowledgedAlert'],
  'guardian.png': ['guardianHome', 'wearerDetail', 'guardianAlert'],
};

function drawOutline(attributes: string): Buffer {
  const width = VIEWPORT.width * PIXEL_RATIO;
  const height = VIEWPORT.height * PIXEL_RATIO;
  return Buffer.from(
    `<svg width="${width}" height="${height}">
      <rect x="2" y="2" width="${width - 4}" height="${height - 4}" rx="36" ${attributes}/>
    </svg>`,
  );
}

function frameScreen(screen: Buffer): Promise<Buffer> {
  return sharp(screen)
    .composite([
      {input: drawOutline('fill="black"'), blend: 'dest-in'},
      {
        input: drawOutline(
          `fill="none" stroke="${COLORS.secondaryText}" stroke-width="4"`,
        ),
      },
    ])
    .toBuffer();
}

export async function writeImages(screens: Screens): Promise<void> {
  for (const [fileName, screenNames] of Object.entries(SCREEN_NAMES_BY_FILE)) {
    const filePath = path.join(OUTPUT_DIRECTORY, fileName);
    const frames = await Promise.all(
      screenNames.map(name => frameScreen(screens[name])),
    );
    await sharp(frames, {
      join: {across: 3, shim: 40, background: 'transparent'},
    })
      .png({compressionLevel: 9})
      .toFile(filePath);
    console.log(filePath);
  }
}
