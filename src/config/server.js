/** The API that `npm run dev` starts. */
export const DEV_SERVER_URL = 'http://127.0.0.1:4000';

// Babel inlines this variable. metro.config.cjs requires it in a release build.
const configuredUrl = process.env.BRIMFUL_SERVER_URL || DEV_SERVER_URL;

/** The server's base URL, without a trailing slash. */
export const SERVER_URL = configuredUrl.replace(/\/$/, '');
