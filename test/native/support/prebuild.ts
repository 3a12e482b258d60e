import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT, runExpo } from '../../support/expo';

const SOURCES = [
  'app.config.js',
  'package.json',
  'assets',
  'constants/locales',
  'modules',
  'plugins',
  'targets',
];

/** Writes both native projects in a temporary copy, because prebuild also edits package.json. */
export async function prebuild() {
  const cwd = await mkdtemp(join(tmpdir(), 'asara-prebuild-'));
  for (const source of SOURCES)
    await cp(join(ROOT, source), join(cwd, source), { recursive: true });
  await symlink(join(ROOT, 'node_modules'), join(cwd, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], { cwd });
  return {
    has: (file) => existsSync(join(cwd, file)),
    /** The file, with no space between its tags. */
    read: (file) => readFileSync(join(cwd, file), 'utf8').replace(/>\s+</g, '><'),
    remove: () => rm(cwd, { recursive: true }),
  };
}

/** What Gradle or CocoaPods would be told to link. */
export async function autolinking(command, platform) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin/autolinking'), command, '--platform', platform, '--json'],
    { cwd: ROOT },
  );
  return JSON.parse(stdout);
}
