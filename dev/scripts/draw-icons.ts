import path from 'node:path';
import sharp from 'sharp';
import { lightTheme } from '../../src/constants/theme';
import { ROOT_DIRECTORY, runScript } from './script';

const { hero, heroAccent, onHero } = lightTheme.colors;

interface IconOptions {
  sizePx: number;
  /** The logo's share of the image's width. */
  scale: number;
  background?: string;
  pedimentColor?: string;
}

function drawIconSvg({ sizePx, scale, background = 'none', pedimentColor }: IconOptions): string {
  const margin = 50 / scale - 50;
  const pediment = pedimentColor ?? heroAccent;
  const columns = [20, 44, 68].map((x) => `<rect x="${x}" y="42" width="12" height="29" rx="4"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${-margin} ${-margin} ${100 / scale} ${100 / scale}">
    <rect x="${-margin}" y="${-margin}" width="100%" height="100%" fill="${background}"/>
    <path d="M50 7 88 33H12Z" fill="${pediment}" stroke="${pediment}" stroke-width="5" stroke-linejoin="round"/>
    <g fill="${onHero}">${columns.join('')}
      <rect x="12" y="76" width="76" height="7" rx="3.5"/>
      <rect x="3" y="87" width="94" height="8" rx="4"/>
    </g>
  </svg>`;
}

const ICONS: Record<string, IconOptions> = {
  logo: { sizePx: 192, scale: 1 },
  icon: { sizePx: 1024, scale: 0.6, background: hero },
  'adaptive-icon': { sizePx: 1024, scale: 0.42 },
  'notification-icon': { sizePx: 96, scale: 0.85, pedimentColor: onHero },
  splash: { sizePx: 1024, scale: 0.62 },
};

runScript(async () => {
  for (const [name, options] of Object.entries(ICONS)) {
    const outputPath = path.join(ROOT_DIRECTORY, 'assets', `${name}.png`);
    await sharp(Buffer.from(drawIconSvg(options))).toFile(outputPath);
  }
});
