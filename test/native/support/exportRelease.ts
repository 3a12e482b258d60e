import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from '../../support/expo';

export const RELEASE_API_URL = 'https://asara.example.com';

/** Hermes ships no compiler for Linux on Arm. */
export const HAS_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

/** Bundles the release entry as a store build does: the code, its source map and its assets. */
export async function exportRelease(platform) {
  const folder = await mkdtemp(join(tmpdir(), 'asara-export-'));
  const readJson = async (file) => JSON.parse(await readFile(join(folder, file), 'utf8'));
  try {
    const options = [
      '--source-maps',
      '--dump-assetmap',
      ...(HAS_BYTECODE ? [] : ['--no-bytecode']),
    ];
    await runExpo(['export', '--platform', platform, '--output-dir', folder, ...options], {
      env: { EXPO_PUBLIC_API_URL: RELEASE_API_URL },
    });
    const { bundle } = (await readJson('metadata.json')).fileMetadata[platform];
    const assets = Object.values(await readJson('assetmap.json')).flatMap(
      ({ name, type, fileHashes }) =>
        fileHashes.map(async (hash) => ({
          name: `${name}.${type}`,
          bytes: (await stat(join(folder, 'assets', hash))).size,
        })),
    );
    return {
      code: await readFile(join(folder, bundle)),
      sourceMap: await readJson(`${bundle}.map`),
      assets: await Promise.all(assets),
    };
  } finally {
    await rm(folder, { recursive: true });
  }
}
