import { join } from 'node:path';
import { ROOT, runExpo } from './expo';

export const WEB_EXPORT = join(ROOT, 'dev/dist');

/** Builds the dev entry for production. KEEP_EXPORT=1 reuses the last build while editing tests. */
export default async function exportWeb() {
  if (!process.env.KEEP_EXPORT)
    await runExpo(['export', '--platform', 'web', '--output-dir', WEB_EXPORT, 'dev']);
}
