import { Resvg } from '@resvg/resvg-js';
import type { RenderedImage } from '@resvg/resvg-js';
import { BRAND_MARK } from '../../src/theme/brand-mark';
import { encodeOpaquePng } from './encode-opaque-png';
import { computeMarkTransform, GLOW } from './icon-layout';

const ASSET_CATALOG = 'ios/Saylight/Images.xcassets';
const ICON_SIZE_PX = 1024;
const MARK_FRACTION = 0.76;
const CORNER_RADIUS_PX = ICON_SIZE_PX * 0.225;
const LAUNCH_ICON_SIZE_PT = 128;

function drawBackground(fill: string, cornerRadiusPx = 0): string {
  return `<rect width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}" rx="${cornerRadiusPx}" fill="${fill}"/>`;
}

function drawMark(bubbleColor: string, raysColor: string): string {
  const { offset, scale } = computeMarkTransform(ICON_SIZE_PX, MARK_FRACTION);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">
    <path d="${BRAND_MARK.bubblePath}" fill="${bubbleColor}"/>
    <path d="${BRAND_MARK.raysPath}" fill="${raysColor}"/>
  </g>`;
}

function renderImage(content: string, widthPx = ICON_SIZE_PX): RenderedImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${ICON_SIZE_PX} ${ICON_SIZE_PX}">
    <radialGradient id="glow" cx="0.5" cy="${GLOW.centerY}" r="${GLOW.radius}">
      <stop offset="0" stop-color="${GLOW.color}"/>
      <stop offset="1" stop-color="${BRAND_MARK.backgroundColor}"/>
    </radialGradient>
    ${content}
  </svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: widthPx } }).render();
}

/** PNG files by their path in the repository. */
export function createIosImages(): Record<string, Buffer> {
  const mark = drawMark(BRAND_MARK.bubbleColor, BRAND_MARK.raysColor);
  const launchIcon = drawBackground('url(#glow)', CORNER_RADIUS_PX) + mark;

  return {
    [`${ASSET_CATALOG}/AppIcon.appiconset/app-icon.png`]: encodeOpaquePng(
      renderImage(drawBackground('url(#glow)') + mark),
    ),
    // iOS supplies the dark background, and colors the tinted icon by its luminance.
    [`${ASSET_CATALOG}/AppIcon.appiconset/app-icon-dark.png`]: renderImage(
      drawMark(GLOW.color, BRAND_MARK.raysColor),
    ).asPng(),
    [`${ASSET_CATALOG}/AppIcon.appiconset/app-icon-tinted.png`]:
      encodeOpaquePng(
        renderImage(drawBackground('#000000') + drawMark('#FFFFFF', '#BFBFBF')),
      ),
    [`${ASSET_CATALOG}/LaunchIcon.imageset/launch-icon@2x.png`]: renderImage(
      launchIcon,
      LAUNCH_ICON_SIZE_PT * 2,
    ).asPng(),
    [`${ASSET_CATALOG}/LaunchIcon.imageset/launch-icon@3x.png`]: renderImage(
      launchIcon,
      LAUNCH_ICON_SIZE_PT * 3,
    ).asPng(),
  };
}
