import assert from 'node:assert/strict';
import withCookies from 'fetch-cookie';
import * as oauth from 'openid-client';
import { waitUntil } from './waitUntil.js';

const CLIENT_ID = 'brimful-app';
export const REDIRECT_URI = 'com.brimful.app:/signed-in';

/** Returns openid-client's configuration for the server at `url`. */
export function discoverServer(url) {
  return oauth.discovery(new URL(url), CLIENT_ID, undefined, oauth.None(), {
    algorithm: 'oauth2',
    execute: [oauth.allowInsecureRequests],
  });
}

/**
 * Drives the hosted pages as a browser without scripts does. Each request
 * resolves to `{ status, headers, url, html, callbackUrl }`; `callbackUrl` is
 * set when the server redirects to the client.
 */
export class SignInBrowser {
  /** `sentMail` is the array that receives the server's mail. */
  constructor({ url, sentMail }, headers = {}) {
    this.serverUrl = url;
    this.sentMail = sentMail;
    this.headers = { accept: 'text/html', ...headers };
    this.cookieJar = new withCookies.toughCookie.CookieJar();
    this.fetch = withCookies(fetch, this.cookieJar);
    this.codeVerifier = oauth.randomPKCECodeVerifier();
  }

  /** A null value in `overrides` omits that parameter. */
  async getAuthorizationPath(overrides) {
    const parameters = Object.entries({
      client_id: CLIENT_ID,
      redirect_uri: REDIRECT_URI,
      response_type: 'code',
      scope: 'stock',
      code_challenge: await oauth.calculatePKCECodeChallenge(this.codeVerifier),
      code_challenge_method: 'S256',
      ...overrides,
    }).filter(([, value]) => value !== null);
    return `/oauth/authorize?${new URLSearchParams(parameters)}`;
  }

  async openSignIn(overrides) {
    const page = await this.loadPage(
      await this.getAuthorizationPath(overrides),
    );
    this.interactionPath = page.url.pathname;
    return page;
  }

  submitEmail(email) {
    this.mailIndex = this.sentMail.length;
    return this.loadPage(this.interactionPath, { email });
  }

  resendCode() {
    this.mailIndex = this.sentMail.length;
    return this.loadPage(`${this.interactionPath}/code`, { action: 'resend' });
  }

  submitCode(code) {
    return this.loadPage(`${this.interactionPath}/code`, { code });
  }

  /** Resolves to the code mailed to `email` since the last request for one. */
  async waitForCode(email) {
    const mail = await waitUntil(() =>
      this.sentMail.slice(this.mailIndex).find(({ to }) => to === email),
    );
    return mail.text.match(/\d{8}/)[0];
  }

  /** Opens the page, submits `email`, and resolves to the mailed code. */
  async requestCode(email, overrides) {
    await this.openSignIn(overrides);
    const { status } = await this.submitEmail(email);
    assert.equal(status, 200);
    return this.waitForCode(email);
  }

  /** POSTs `fields` if given, and follows redirects within the server. */
  async loadPage(path, fields) {
    const url = new URL(path, this.serverUrl);
    const response = await this.fetch(url.href, {
      method: fields ? 'POST' : 'GET',
      headers: { ...this.headers },
      body: fields && new URLSearchParams(fields),
      redirect: 'manual',
    });
    const { status, headers } = response;
    const html = await response.text();
    const location = headers.get('location');
    if (location?.startsWith('/')) {
      return this.loadPage(location);
    }
    const callbackUrl = location && new URL(location);
    return { status, headers, url, html, callbackUrl };
  }
}

/** Signs in through the hosted pages. Resolves to `{ accessToken, refreshToken }`. */
export async function signInOverHttp({ url, sentMail }, email) {
  const browser = new SignInBrowser({ url, sentMail });
  const code = await browser.requestCode(email);
  const { callbackUrl } = await browser.submitCode(code);
  const { status, body } = await exchangeCode(url, {
    code: callbackUrl.searchParams.get('code'),
    code_verifier: browser.codeVerifier,
  });
  assert.equal(status, 200);
  return { accessToken: body.access_token, refreshToken: body.refresh_token };
}

export function getIncorrectCode(code) {
  return code === '00000000' ? '11111111' : '00000000';
}

export function exchangeCode(url, fields) {
  return postOauthForm(`${url}/oauth/token`, {
    grant_type: 'authorization_code',
    redirect_uri: REDIRECT_URI,
    ...fields,
  });
}

/** Resolves to `{ status, body }`, where `body` is the OAuth JSON. */
export function refreshOverHttp(url, refreshToken) {
  return postOauthForm(`${url}/oauth/token`, {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
    scope: 'stock',
  });
}

export function revokeOverHttp(url, token) {
  return postOauthForm(`${url}/oauth/revoke`, { token });
}

async function postOauthForm(endpoint, fields) {
  const response = await fetch(endpoint, {
    method: 'POST',
    body: new URLSearchParams({ client_id: CLIENT_ID, ...fields }),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : null };
}
