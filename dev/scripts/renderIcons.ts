import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { MOON_STAR_PATH, MOON_STROKE_PATHS } from '../../app/constants/moonMark';
import { COLORS } from '../../app/constants/theme';

const BACKGROUND = `<linearGradient id="sky" x1="0.7" y1="0" x2="0.3" y2="1">
  <stop stop-color="${COLORS.sky.top}"/><stop offset="1" stop-color="${COLORS.cloud.front}"/>
  </linearGradient><rect x="-50" y="-50" width="200" height="200" fill="url(#sky)"/>`;

const MARK = `<path d="${MOON_STROKE_PATHS.join('')}" fill="none" stroke="white" stroke-width="4"
  stroke-linecap="round" stroke-linejoin="round"/><path d="${MOON_STAR_PATH}" fill="white"/>`;

function renderSvg(content: string, margin: number) {
  const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${content}</svg>`,
    ),
  );
}

const getAssetPath = (name: string) =>
  fileURLToPath(new URL(`../../app/assets/${name}`, import.meta.url));

await renderSvg(BACKGROUND + MARK, 20)
  .removeAlpha()
  .toFile(getAssetPath('icon.png'));
// Android masks an adaptive icon to its central two thirds, hence the wider margin.
await renderSvg(MARK, 45).toFile(getAssetPath('mark.png'));
