import { readdirSync } from 'node:fs';
import { PROFILES, runTour } from '../../dev/screenshots/tour';
import { setUpBrowser } from '../support/browser';

const TOUR_TIMEOUT_MS = 240_000;
const fixture = setUpBrowser();
const tourFileNames = readdirSync('dev/screenshots/tours').filter((name) => name.endsWith('.ts'));

describe.each(['narrow', 'large-text'])('the %s profile', (profileName) => {
  it.each(tourFileNames)(
    'has no overflow, console error or unnamed control in %s',
    async (fileName) => {
      const { tour } = require(`../../dev/screenshots/tours/${fileName}`);
      const { browser, preview } = fixture;
      const profile = PROFILES[profileName];
      expect(await runTour(tour, { browser, previewUrl: preview.url, profile })).toEqual([]);
    },
    TOUR_TIMEOUT_MS,
  );
});
