import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

/**
 * Returns `{ sendMail({ to, subject, text, html }), close() }`. Each message
 * has its own connection, so one stalled delivery delays no other.
 */
export function createMailer({ smtpUrl, from }) {
  return nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
}
