import { buildPreview } from '../../../dev/preview/server.js';

export const PREVIEW_BUILD_DIRECTORY = 'build/preview';

export default async function buildTestPreview() {
  await buildPreview(PREVIEW_BUILD_DIRECTORY);
}
