/** The app takes a response as a verdict only if it has `Brimful-Api`. */
export const API_HEADERS = {
  'brimful-api': '1',
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

export async function addApiHeaders(_request, reply) {
  reply.headers(API_HEADERS);
}

export function getBearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
}
