import { DELIVERY_UNCONFIRMED_CODE } from '@parvis/contract/forms/send-forms';
import { randomUUID } from 'node:crypto';
import { commonStrings } from '../../../src/constants/i18n/common';
import { formsEmailStrings } from '../../../src/constants/i18n/forms-email';
import { procedureStrings } from '../../../src/constants/i18n/procedures';
import type { AppDriver } from '../../browser/app-driver';
import type { Tour } from '../tour';

async function refuseRequests(
  app: AppDriver,
  status: number,
  error: { code: string; field?: string },
): Promise<void> {
  await app.page.route('**/api/sendForms', (route) =>
    route.fulfill({
      status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { ...error, message: error.code } },
    }),
  );
}

export const tour: Tour = async (app, capture) => {
  const strings = formsEmailStrings[app.language];
  const { sendByEmail } = procedureStrings[app.language];
  const sendLabel = new RegExp(`^${strings.send}$`);

  async function captureSend(expectedText: string, name: string): Promise<void> {
    await app.tap(sendLabel);
    await app.waitForText(expectedText);
    await capture(name);
  }

  await app.completeOnboarding();
  await app.open('procedures/passport-adult-renewal');
  await app.tap(sendByEmail);
  await app.waitForText(strings.checklist);
  await capture('passport');
  await app.fill(strings.emailLabel, 'jean@example');
  await captureSend(strings.emailErrors.invalid, 'invalid');
  // A new recipient for each run stays under the recipient limit.
  const email = `camille.${randomUUID().slice(0, 6)}@example.org`;
  await app.fill(strings.emailLabel, email);
  await app.tap(strings.remember, 'checkbox');
  await captureSend(strings.sent(email), 'sent');
  await app.open('settings');
  await app.scrollToText(email);
  await capture('remembered-address');

  await app.open('procedures/vehicle-registration-used');
  await app.tap(sendByEmail);
  await app.waitForText(strings.checklist);
  await capture('forms');
  await app.fill(strings.emailLabel, 'camille@gmial.com');
  await capture('suggestion');
  await app.tap('camille@gmail.com');

  await refuseRequests(app, 503, { code: 'mail_unavailable' });
  await captureSend(strings.failureTitles.failed, 'failed');
  await refuseRequests(app, 503, { code: DELIVERY_UNCONFIRMED_CODE });
  await captureSend(strings.failureTitles.unconfirmed, 'unconfirmed');
  await refuseRequests(app, 429, { code: 'rate_limited' });
  await captureSend(strings.failureTitles.rateLimited, 'rate-limited');
  await refuseRequests(app, 400, { code: 'recipient_refused', field: 'email' });
  await captureSend(strings.emailErrors.refused, 'refused');

  await app.open('procedures/vehicle-sale');
  await app.tap(sendByEmail);
  await app.waitForText(strings.checklist);
  await app.page.context().setOffline(true);
  await app.waitForText(strings.offline);
  await capture('offline');
  await app.page.context().setOffline(false);
  await app.stallApi('sendForms');
  await captureSend(strings.sending, 'sending');
  await app.tap(commonStrings[app.language].close);
};
