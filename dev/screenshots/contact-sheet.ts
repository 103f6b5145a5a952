import path from 'node:path';
import sharp from 'sharp';
import type { PhoneProfile } from '../browser/phone-page';

const COLUMN_COUNT = 5;
const GAP_PX = 16;

/** Writes `images` side by side, five to a file, as `sheet-1.png`, `sheet-2.png` and so on. */
export async function writeContactSheets(
  images: Buffer[],
  { width, height }: PhoneProfile,
  outputDirectory: string,
): Promise<void> {
  for (let start = 0; start < images.length; start += COLUMN_COUNT) {
    const cells = await Promise.all(
      images.slice(start, start + COLUMN_COUNT).map(async (image, index) => ({
        input: await sharp(image).resize(width).toBuffer(),
        left: GAP_PX + index * (width + GAP_PX),
        top: GAP_PX,
      })),
    );
    const size = { width: GAP_PX + cells.length * (width + GAP_PX), height: height + 2 * GAP_PX };
    await sharp({ create: { ...size, channels: 3, background: '#2A2C35' } })
      .composite(cells)
      .toFile(path.join(outputDirectory, `sheet-${start / COLUMN_COUNT + 1}.png`));
  }
}
