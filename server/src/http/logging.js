// URLs, headers and the extra properties of errors can hold tokens and codes,
// so only the fields named here are logged.
const SERIALIZERS = {
  req: request => ({
    method: request.method,
    route: request.routeOptions?.url,
    remoteAddress: request.ip,
  }),
  err: ({ name, message, code, stack }) => ({ name, message, code, stack }),
};

/** `logger` is a boolean, or pino's options. */
export function getLoggerOptions(logger) {
  return logger ? { ...logger, serializers: SERIALIZERS } : false;
}
