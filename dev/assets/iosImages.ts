import sharp, {type Sharp} from 'sharp';
import {GRADIENT, LOGO, type AssetFiles} from './logo';

const ICON_SIZE_PX = 1024;
const ICON_PADDING = 5;
const LAUNCH_LOGO_SIZE_PT = 128;

const BACKGROUND_SVG = `
  <linearGradient id="gradient" x2="0" y2="1">
    <stop stop-color="${GRADIENT.top}"/>
    <stop stop-color="${GRADIENT.bottom}" offset="1"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#gradient)"/>`;

function renderLogo(sizePx: number, padding = 0, backgroundSvg = ''): Sharp {
  const viewportSize = LOGO.size + 2 * padding;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="0 0 ${viewportSize} ${viewportSize}">
      ${backgroundSvg}
      <path d="${LOGO.pathData}" transform="translate(${padding} ${padding})"
        fill="none" stroke="white" stroke-width="${LOGO.strokeWidth}"
        stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
  return sharp(Buffer.from(svg)).png();
}

function formatContents(entries: object): string {
  const contents = {...entries, info: {author: 'xcode', version: 1}};
  return `${JSON.stringify(contents, null, 2)}\n`;
}

function toCatalogColor(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map(
    index => `0x${hexColor.slice(index, index + 2)}`,
  );
  return {
    'color-space': 'srgb',
    components: {red, green, blue, alpha: '1.000'},
  };
}

/** Paths are relative to the asset catalog. */
export async function createIosImages(): Promise<AssetFiles> {
  const idiom = 'universal';
  const icon = renderLogo(ICON_SIZE_PX, ICON_PADDING, BACKGROUND_SVG);
  return {
    // The App Store rejects an icon with an alpha channel.
    'AppIcon.appiconset/icon.png': await icon.removeAlpha().toBuffer(),
    'AppIcon.appiconset/Contents.json': formatContents({
      images: [
        {
          filename: 'icon.png',
          idiom,
          platform: 'ios',
          size: `${ICON_SIZE_PX}x${ICON_SIZE_PX}`,
        },
      ],
    }),
    'Logo.imageset/2x.png': await renderLogo(
      2 * LAUNCH_LOGO_SIZE_PT,
    ).toBuffer(),
    'Logo.imageset/3x.png': await renderLogo(
      3 * LAUNCH_LOGO_SIZE_PT,
    ).toBuffer(),
    'Logo.imageset/Contents.json': formatContents({
      images: ['2x', '3x'].map(scale => ({
        filename: `${scale}.png`,
        idiom,
        scale,
      })),
    }),
    'Brand.colorset/Contents.json': formatContents({
      colors: [{idiom, color: toCatalogColor(GRADIENT.top)}],
    }),
  };
}
