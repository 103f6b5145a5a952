import { rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ensureBackend } from '../backend/start-backend';
import { launchBrowser } from '../browser/phone-page';
import { exportPreview, servePreview } from '../browser/preview';
import { writeContactSheets } from '../screenshots/contact-sheet';
import { PROFILES, runTour, type Tour } from '../screenshots/tour';
import { BUILD_DIRECTORY, importDirectory, registerCleanup, runScript } from './script';

runScript(async () => {
  const { values, positionals: tourNames } = parseArgs({
    allowPositionals: true,
    options: { profile: { type: 'string', multiple: true }, 'skip-export': { type: 'boolean' } },
  });
  await Promise.all([ensureBackend(), values['skip-export'] || exportPreview()]);
  const { url: previewUrl } = await servePreview();
  const browser = await launchBrowser();
  registerCleanup(() => browser.close());

  const tours = await importDirectory<{ tour: Tour }>(path.join(__dirname, '../screenshots/tours'));
  const problems: string[] = [];
  for (const [tourName, { tour }] of tours) {
    if (tourNames.length > 0 && !tourNames.includes(tourName)) continue;
    for (const [profileName, profile] of Object.entries(PROFILES)) {
      if (values.profile && !values.profile.includes(profileName)) continue;
      const outputDirectory = path.join(BUILD_DIRECTORY, 'screenshots', tourName, profileName);
      rmSync(outputDirectory, { recursive: true, force: true });
      const images: Buffer[] = [];
      const tourProblems = await runTour(tour, {
        browser,
        previewUrl,
        profile,
        onCapture: async (page, name) =>
          images.push(await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) })),
      });
      problems.push(...tourProblems.map((problem) => `${tourName} (${profileName}): ${problem}`));
      await writeContactSheets(images, profile, outputDirectory);
      console.log(`${images.length} screenshots in ${outputDirectory}`);
    }
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
});
