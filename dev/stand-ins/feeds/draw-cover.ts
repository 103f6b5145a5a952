import fontkit from '@pdf-lib/fontkit';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import type { IconName } from '../../../src/components/ui/Icon';

const ICON_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_SIZE_PX = 270;

const PALETTES = {
  winter: { sky: ['#5FA8D3', '#DCEFF7'], sun: '#FFFFFF', hills: ['#8FB8D8', '#3F78A8', '#1B4571'] },
  sunset: { sky: ['#E8704F', '#FBD38D'], sun: '#FFF1CF', hills: ['#DB7F5B', '#A8483F', '#66283A'] },
  meadow: { sky: ['#6CC3B5', '#EEF6D6'], sun: '#FFF8D6', hills: ['#86BF94', '#3E8E68', '#1B5747'] },
  night: { sky: ['#1B2160', '#8A6BC4'], sun: '#F6D9A0', hills: ['#5B4BA3', '#37307D', '#1A1A4B'] },
};

export interface CoverDesign {
  icon: IconName;
  palette: keyof typeof PALETTES;
}

/** An SVG path of the glyph, in a square of `ICON_SIZE_PX` whose bottom-left corner is at 0, 0. */
function drawIcon(icon: IconName): string {
  const readAsset = (name: string): Buffer =>
    readFileSync(require.resolve(`${ICON_DIRECTORY}/${name}`));
  const codePoint = JSON.parse(readAsset('glyphmaps/MaterialIcons.json').toString())[icon];
  const font = fontkit.create(readAsset('Fonts/MaterialIcons.ttf'));
  const scale = ICON_SIZE_PX / font.unitsPerEm;
  const outline = font.glyphForCodePoint(codePoint).path.toSVG();
  return `<path transform="scale(${scale} ${-scale})" d="${outline}"/>`;
}

/** A JPEG of a mountain landscape behind an icon. */
export function drawCover({ icon, palette }: CoverDesign): Promise<Buffer> {
  const { sky, sun, hills } = PALETTES[palette];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="675">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${sky[0]}"/><stop offset=".7" stop-color="${sky[1]}"/>
    </linearGradient>
    <rect width="1200" height="675" fill="url(#sky)"/>
    <circle cx="1060" cy="140" r="120" fill="${sun}" opacity=".25"/>
    <circle cx="1060" cy="140" r="70" fill="${sun}"/>
    <path d="M0 380 170 190 290 310 420 150 620 360 790 250 930 370 1080 260 1200 350V675H0Z" fill="${hills[0]}"/>
    <path d="M0 470Q220 340 480 450T1200 410V675H0Z" fill="${hills[1]}"/>
    <path d="M0 590Q330 480 680 560T1200 540V675H0Z" fill="${hills[2]}"/>
    <circle cx="600" cy="345" r="205" fill="#FFFDF8"/>
    <g transform="translate(${600 - ICON_SIZE_PX / 2} ${345 + ICON_SIZE_PX / 2})" fill="${hills[2]}">${drawIcon(icon)}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
