const EXAMPLE_SERVER_URL = 'https://stock.example.com';

/** Whether `text` is an https origin, with nothing after it but an optional slash. */
function isHttpsOrigin(text) {
  return /^https:\/\/[^\s/\\?#@]+\/?$/.test(text) && URL.canParse(text);
}

/** Throws unless `serverUrl` is valid for a release build. */
function assertReleaseServerUrl(serverUrl = '') {
  if (!isHttpsOrigin(serverUrl)) {
    const actual = serverUrl ? `"${serverUrl}"` : 'not set';
    throw new Error(
      `A release build needs BRIMFUL_SERVER_URL to be the server's https address with no path, such as ${EXAMPLE_SERVER_URL}, but it is ${actual}.`,
    );
  }
}

module.exports = { EXAMPLE_SERVER_URL, assertReleaseServerUrl };
