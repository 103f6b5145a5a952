import { departmentStrings } from '../../../src/constants/i18n/departments';
import { homeStrings } from '../../../src/constants/i18n/home';
import { onboardingStrings } from '../../../src/constants/i18n/onboarding';
import type { Tour } from '../tour';

export const tour: Tour = async (app, capture) => {
  const strings = onboardingStrings[app.language];
  const { search } = departmentStrings[app.language];
  await app.open('');
  await app.waitForText('Isère');
  await capture('welcome');
  await app.fill(search, 'Atlantide');
  await capture('welcome-no-match');
  await app.fill(search, 'isere');
  await app.tap('Isère');
  await app.waitForText(strings.notifications.title);
  await capture('notifications');
  await app.tap(strings.notifications.allow);
  await app.waitForText(strings.location.title);
  await capture('location');
  await app.tap(strings.location.allow);
  await app.waitForText(homeStrings[app.language].tiles.emergency);
  await capture('home');
};
