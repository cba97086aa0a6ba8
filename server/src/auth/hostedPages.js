import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import formBody from '@fastify/formbody';
import { errors } from 'oidc-provider';
import { parseCode, parseEmail } from './formFields.js';
import { getInteractionPath } from './oauthProvider.js';
import {
  RateLimitError,
  countCodeRequest,
  uncountCodeRequest,
} from './rateLimits.js';
import {
  CODE_LENGTH,
  findPendingEmail,
  issueSignInCode,
  redeemSignInCode,
} from './signInCodes.js';
import {
  formatRetryAdvice,
  renderCodeMail,
  renderView,
  sendHtml,
} from './views.js';

const FORM_BODY_LIMIT_BYTES = 8192;
const MAX_MAIL_JITTER_MS = 150;

const EMAIL_ERROR = 'Enter your work email address, like name@company.co.uk.';
const CODE_ERRORS = {
  malformed: `Enter the ${CODE_LENGTH} digits from the email.`,
  mismatch: 'That code isn’t right. Check the newest email and try again.',
  exhausted: 'That code has been tried too many times. Send another code.',
  expired: 'That code has expired. Send another code.',
};

/** The two forms of the hosted sign-in: the email address, then the code. */
export async function hostedPagesPlugin(app, options) {
  const { pool, mailer, provider } = options;

  app.removeAllContentTypeParsers();
  await app.register(formBody, { bodyLimit: FORM_BODY_LIMIT_BYTES });
  app.decorateRequest('interaction', null);
  app.decorateRequest('pendingEmail', null);
  app.addHook('onRequest', rejectForeignOrigin);
  app.addHook('preHandler', loadInteraction);

  const codeStep = { preHandler: requirePendingEmail };
  app.get('/sign-in/:uid', (request, reply) => sendForm(reply, 'emailPage'));
  app.post('/sign-in/:uid', submitEmail);
  app.get('/sign-in/:uid/code', codeStep, (request, reply) =>
    sendForm(reply, 'codePage'),
  );
  app.post('/sign-in/:uid/code', codeStep, (request, reply) =>
    request.body?.action === 'resend'
      ? requestCode(reply, request.pendingEmail, 'codePage')
      : submitCode(request, reply),
  );

  async function rejectForeignOrigin({ headers }) {
    const { protocol } = new URL(provider.issuer);
    const ownOrigins = [provider.issuer, `${protocol}//${headers.host}`];
    if (headers.origin && !ownOrigins.includes(headers.origin)) {
      throw new errors.InvalidRequest('cross-origin request', 403);
    }
  }

  /** The random `uid` is the CSRF token: it must match the signed cookie. */
  async function loadInteraction(request, reply) {
    const interaction = await provider.interactionDetails(
      request.raw,
      reply.raw,
    );
    if (interaction.uid !== request.params.uid) {
      throw new errors.SessionNotFound('uid does not match the cookie');
    }
    // A repeated submission: the code has already been accepted.
    if (interaction.result) {
      return resumeAuthorization(reply, interaction);
    }
    request.interaction = interaction;
    request.pendingEmail = await findPendingEmail(pool, interaction.uid);
  }

  async function submitEmail(request, reply) {
    const email = parseEmail(request.body?.email);
    if (!email) {
      return sendForm(reply.code(422), 'emailPage', EMAIL_ERROR);
    }
    return requestCode(reply, email, 'emailPage');
  }

  async function requestCode(reply, email, currentView) {
    const { interaction, ip, log } = reply.request;
    try {
      await countCodeRequest(pool, { email, ip });
    } catch (error) {
      if (!(error instanceof RateLimitError)) {
        throw error;
      }
      reply.code(429).header('retry-after', error.retryAfterSeconds);
      const message = `Too many codes have been asked for. ${formatRetryAdvice(error)}`;
      return sendForm(reply, currentView, message);
    }

    const issued = await issueSignInCode(pool, interaction.uid, email);
    if (issued.hasAccount) {
      // Not awaited: the response must not depend on the mail server.
      mailCode(email, issued.code).catch(error =>
        log.error(error, 'Failed to mail a sign-in code'),
      );
    }
    const query = currentView === 'codePage' ? '?resent' : '';
    return reply.redirect(
      `${getInteractionPath(interaction)}/code${query}`,
      303,
    );
  }

  /** The jitter keeps the CPU cost of mailing out of the next page's timing. */
  async function mailCode(email, code) {
    await sleep(randomInt(MAX_MAIL_JITTER_MS));
    await mailer.sendMail({ to: email, ...renderCodeMail(code) });
  }

  async function submitCode(request, reply) {
    const { interaction, pendingEmail, ip } = request;
    const code = parseCode(request.body?.code);
    const { authSubject, failure } = code
      ? await redeemSignInCode(pool, interaction.uid, code)
      : { failure: 'malformed' };
    if (failure) {
      return sendForm(reply.code(422), 'codePage', CODE_ERRORS[failure]);
    }

    await provider.interactionResult(request.raw, reply.raw, {
      login: { accountId: authSubject },
    });
    await uncountCodeRequest(pool, { email: pendingEmail, ip });
    return resumeAuthorization(reply, interaction);
  }
}

async function requirePendingEmail(request, reply) {
  if (!request.pendingEmail) {
    return reply.redirect(getInteractionPath(request.interaction), 303);
  }
}

/** The redirect is relative, to stay on the host that holds the cookies. */
function resumeAuthorization(reply, interaction) {
  return reply.redirect(new URL(interaction.returnTo).pathname, 303);
}

function sendForm(reply, view, fieldError) {
  const { interaction, pendingEmail, body, query } = reply.request;
  const html = renderView(view, {
    interactionPath: getInteractionPath(interaction),
    pendingEmail,
    isResent: 'resent' in query,
    submitted: body ?? {},
    fieldError,
  });
  return sendHtml(reply, html);
}
