import escapeHtml from 'escape-html';
import type { Request, Response } from 'express';

const LINK_LABELS = { fr: 'Revenir dans Parvis', en: 'Return to Parvis' };

const STYLES = `
  :root { color-scheme: light dark }
  body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: #F4F0E6 }
  a { padding: 16px 24px; border-radius: 14px; background: #203C96; color: #FFFFFF;
    font: 700 16px system-ui, sans-serif; text-decoration: none }
  @media (prefers-color-scheme: dark) {
    body { background: #12141C }
    a { background: #A9BBFF; color: #0E1A47 }
  }`;

/**
 * Opens `returnLink` at once, and also shows it as a button: Chrome on Android may refuse to
 * open an app from a redirect that no tap caused, as after the provider's logout.
 */
export function sendReturnPage(request: Request, response: Response, returnLink: string): void {
  const language = request.acceptsLanguages('fr', 'en') === 'en' ? 'en' : 'fr';
  const href = escapeHtml(returnLink);
  response.set({
    'Content-Security-Policy':
      "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    'Referrer-Policy': 'no-referrer',
  });
  response.send(`<!doctype html><html lang="${language}"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="refresh" content="0; url=${href}">
    <title>Parvis</title><style>${STYLES}</style>
    <a href="${href}">${LINK_LABELS[language]}</a></html>`);
}
