import express, { Router } from 'express';
import type Provider from 'oidc-provider';
import { renderLoginPage } from './provider-pages';
import { TEST_LOGINS } from './test-records';

/** One page for login and consent. Its cancel button submits no `login`. */
export function createLoginRouter(provider: Provider): Router {
  return Router()
    .get('/interaction/:uid', (_request, response) => void response.send(renderLoginPage()))
    .post('/interaction/:uid', express.urlencoded(), async (request, response) => {
      const accountId = TEST_LOGINS.find(({ login }) => login === request.body?.login)?.login;
      if (!accountId) {
        return provider.interactionFinished(request, response, { error: 'access_denied' });
      }
      const { params } = await provider.interactionDetails(request, response);
      const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
      grant.addOIDCScope(String(params.scope));
      return provider.interactionFinished(request, response, {
        login: { accountId, acr: 'eidas1' },
        consent: { grantId: await grant.save() },
      });
    });
}
