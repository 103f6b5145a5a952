const MAX_NAVIGATION_COUNT = 20;

/** The form submission or refresh that follows `html`, for a resident who picks `login`. */
function findNextNavigation(html, pageUrl, login) {
  const refreshUrl = /http-equiv="refresh" content="0; url=([^"]+)"/.exec(html)?.[1];
  if (refreshUrl) return { url: refreshUrl };
  if (html.includes('name="login"')) return { url: pageUrl, form: login ? { login } : {} };
  const logoutUrl = /action="([^"]+\/session\/end\/confirm)"/.exec(html)?.[1];
  const xsrf = /name="xsrf" value="([^"]+)"/.exec(html)?.[1];
  if (logoutUrl) return { url: logoutUrl, form: { xsrf, logout: 'yes' } };
  throw new Error(`Unexpected page at ${pageUrl}: ${html.replace(/<style>[^<]*/, '')}`);
}

/** Follows a sign-in over HTTP as a browser does. Its cookies persist between sessions. */
export function createHttpBrowser(rewriteUrl = (url) => url) {
  const cookies = new Map();
  const visitedUrls = [];

  async function sendRequest({ url, form }) {
    visitedUrls.push(url);
    const response = await fetch(rewriteUrl(url), {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form).toString(),
      headers: {
        Cookie: [...cookies.values()].join('; '),
        ...(form && { 'Content-Type': 'application/x-www-form-urlencoded' }),
      },
      redirect: 'manual',
    });
    for (const header of response.headers.getSetCookie()) {
      const [cookie] = header.split(';');
      cookies.set(cookie.split('=')[0], cookie);
    }
    return response;
  }

  /** Returns the first address that matches `stopPattern`. A null `login` cancels. */
  async function signIn(startUrl, login, stopPattern = /^parvis:/) {
    let navigation = { url: startUrl };
    for (let count = 0; count < MAX_NAVIGATION_COUNT; count += 1) {
      if (stopPattern.test(navigation.url)) return navigation.url;
      const response = await sendRequest(navigation);
      const html = await response.text();
      const location = response.headers.get('Location');
      navigation = location
        ? { url: new URL(location, navigation.url).href }
        : findNextNavigation(html, navigation.url, login);
    }
    throw new Error(`No address matched ${stopPattern} in ${MAX_NAVIGATION_COUNT} navigations`);
  }

  return { signIn, visitedUrls };
}
