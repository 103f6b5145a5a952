import escapeHtml from 'escape-html';
import { Router } from 'express';
import { REFUSED_DOMAIN, type ReceivedMessage } from './smtp-server';

const LISTED_MESSAGE_COUNT = 20;

/** Serves each message's parts under `/mail/INDEX/`. */
export function createInboxRouter(messages: ReceivedMessage[]): Router {
  const router = Router();

  router.get('/mail', (_request, response) => {
    response.json(
      messages.map(({ to, mail: { subject, text, html, attachments } }) => ({
        to,
        subject,
        text,
        html,
        attachments: attachments.map(({ filename, size }) => ({ filename, size })),
      })),
    );
  });

  router.get('/mail/:index/html', ({ params }, response) => {
    const mail = messages[Number(params.index)]?.mail;
    if (!mail) return response.sendStatus(404);
    response.set('Content-Security-Policy', 'sandbox allow-popups');
    return response.send(mail.html || mail.textAsHtml);
  });

  router.get('/mail/:index/text', ({ params }, response) => {
    const mail = messages[Number(params.index)]?.mail;
    return mail ? response.type('text').send(mail.text) : response.sendStatus(404);
  });

  router.get('/mail/:index/attachments/:attachmentIndex', ({ params }, response) => {
    const mail = messages[Number(params.index)]?.mail;
    const attachment = mail?.attachments[Number(params.attachmentIndex)];
    if (!attachment) return response.sendStatus(404);
    return response.type(attachment.contentType).send(attachment.content);
  });

  return router;
}

function renderRow({ to, mail }: ReceivedMessage, index: number): string {
  const url = `/api/mail/${index}`;
  const attachmentLinks = mail.attachments.map(
    ({ filename, size }, attachmentIndex) =>
      `<a href="${url}/attachments/${attachmentIndex}">${escapeHtml(filename ?? 'unnamed')}</a> (${Math.ceil(size / 1000)} kB)`,
  );
  return `<tr>
    <td>${mail.date?.toLocaleTimeString('en-GB') ?? ''}</td>
    <td>${escapeHtml(to)}</td>
    <td><a href="${url}/html">${escapeHtml(mail.subject ?? 'No subject')}</a> (<a href="${url}/text">text</a>)</td>
    <td>${attachmentLinks.join('<br>')}</td>
  </tr>`;
}

export function renderInboxPanel(messages: ReceivedMessage[]): string {
  const summary = `<p>Messages received: ${messages.length}. Addresses at ${REFUSED_DOMAIN} are refused.</p>`;
  if (messages.length === 0) return summary;
  const rows = messages.map(renderRow).slice(-LISTED_MESSAGE_COUNT).reverse();
  return `${summary}<table>
    <tr><th>Time</th><th>To</th><th>Subject</th><th>Attachments</th></tr>${rows.join('')}
  </table>`;
}
