import { join } from 'node:path';
import { Eta } from 'eta';
import { errors } from 'oidc-provider';
import { RateLimitError } from './rateLimits.js';
import { CODE_LENGTH, CODE_TTL_MINUTES } from './signInCodes.js';

const eta = new Eta({ views: join(import.meta.dirname, 'views'), cache: true });

export function renderView(name, data) {
  return eta.render(name, {
    codeLength: CODE_LENGTH,
    codeTtlMinutes: CODE_TTL_MINUTES,
    ...data,
  });
}

export function sendHtml(reply, html) {
  return reply.type('text/html; charset=utf-8').send(html);
}

export function renderErrorPage(error) {
  return renderView('errorPage', describeError(error));
}

export function renderCodeMail(code) {
  return {
    subject: `${code} is your Brimful sign-in code`,
    text: renderView('codeMailText', { code }),
    html: renderView('codeMailHtml', { code }),
  };
}

export function formatRetryAdvice({ retryAfterSeconds }) {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return `Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`;
}

function describeError(error) {
  if (error instanceof errors.SessionNotFound) {
    return {
      title: 'This page has expired',
      advice:
        'Close it and tap Sign in again in Brimful. If you keep seeing this, check that your browser allows cookies.',
    };
  }
  if (error instanceof RateLimitError) {
    return {
      title: 'Too many sign-ins',
      advice: `There have been a lot of sign-ins from this network. ${formatRetryAdvice(error)}`,
    };
  }
  if (error.statusCode < 500) {
    return {
      title: 'We can’t sign you in from here',
      advice: 'Close this page, open Brimful and tap Sign in.',
    };
  }
  return {
    title: 'Sign-in isn’t working just now',
    advice:
      'The fault is at our end. Close this page and try again in a few minutes.',
  };
}
