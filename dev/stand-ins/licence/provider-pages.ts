import escapeHtml from 'escape-html';
import { darkTheme, lightTheme, type Theme } from '../../../src/constants/theme';
import { getFullName, TEST_LOGINS, type TestLogin } from './test-records';

function declareColors({ colors, tones }: Theme): string {
  const variables = Object.entries({ ...colors, tint: tones.blue.tint });
  return `:root { ${variables.map(([name, value]) => `--${name}: ${value}`).join('; ')} }`;
}

const STYLES = `
  ${declareColors(lightTheme)}
  @media (prefers-color-scheme: dark) { ${declareColors(darkTheme)} }
  body { max-width: 420px; margin: 0 auto; padding: 24px 16px; font: 16px/1.5 system-ui, sans-serif;
    background: var(--background); color: var(--text) }
  header { padding: 20px; border-radius: 28px; background: var(--hero); color: var(--onHero) }
  header p { margin: 8px 0 0; color: var(--onHeroMuted) }
  h1 { margin: 0; font-size: 24px; line-height: 1.2 }
  h2 { margin: 24px 0 12px; font-size: 17px }
  form { display: grid; gap: 8px }
  button { display: flex; align-items: center; gap: 12px; min-height: 52px; padding: 12px 16px;
    border: 0; border-radius: 20px; background: var(--surface); color: inherit; font: inherit;
    text-align: left; cursor: pointer }
  button:hover { background: var(--tint) }
  small { display: block; color: var(--textMuted); font-size: 14px }
  .initials { display: grid; place-items: center; width: 44px; height: 44px; border-radius: 14px;
    background: var(--tint); color: var(--primary); font-weight: 700 }
  .cancel { justify-content: center; background: none; color: var(--primary); font-weight: 700 }`;

function renderPage(title: string, subtitle: string, body = ''): string {
  return `<!doctype html><html lang="fr"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title><style>${STYLES}</style>
    <header><h1>${title}</h1><p>${escapeHtml(subtitle)}</p></header>${body}</html>`;
}

function renderLoginButton(testLogin: TestLogin): string {
  const { login, identity, points } = testLogin;
  const detail = points === null ? 'Sans permis' : `${points} ${points > 1 ? 'points' : 'point'}`;
  return `<button name="login" value="${login}">
    <span class="initials" aria-hidden="true">${identity.given_name[0]}${identity.family_name[0]}</span>
    <span><b>${getFullName(testLogin)}</b><small>${detail}</small></span></button>`;
}

export function renderLoginPage(): string {
  return renderPage(
    'Identification de test',
    'Parvis demande vos nom, prénoms, sexe, date et lieu de naissance. Ces comptes sont fictifs.',
    `<h2>Choisissez un compte</h2>
    <form method="post">${TEST_LOGINS.map(renderLoginButton).join('')}
      <button class="cancel">Annuler et revenir à Parvis</button></form>`,
  );
}

/** Confirms the logout without a tap. `logoutForm` is oidc-provider's empty form. */
export function renderLogoutPage(logoutForm: string): string {
  return renderPage(
    'Déconnexion',
    'Votre session se ferme.',
    `${logoutForm}<input type="hidden" form="op.logoutForm" name="logout" value="yes">
    <script>document.forms[0].submit()</script>`,
  );
}

export function renderErrorPage(message: string): string {
  return renderPage('Requête refusée', message);
}
