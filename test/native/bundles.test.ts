import { expect, test } from 'vitest';
import { exportRelease, RELEASE_API_URL } from './support/exportRelease';

const STAND_IN_WORDS = ['member@example.org', 'asaraAddresses', 'standIn.', 'Dev panel'];

test.for(['android', 'ios'])(
  'the %s release bundle holds the phone’s modules, and nothing from dev/',
  { timeout: 900_000 },
  async (platform) => {
    const { code, sourceMap } = await exportRelease(platform);
    const ours = sourceMap.sources.filter((file) => !file.includes('node_modules'));

    expect(ours).toEqual(
      expect.arrayContaining(['/index.ts', '/device/phone.ts', '/app/welcome.tsx']),
    );
    expect(ours.filter((file) => /^\/(dev|test|backend)\/|__tests__/.test(file))).toEqual([]);
    expect(sourceMap.sources.filter((file) => file.includes('/node_modules/zod/'))).toEqual([]);
    expect(code.includes(RELEASE_API_URL)).toBe(true);
    expect(STAND_IN_WORDS.filter((words) => code.includes(words))).toEqual([]);
  },
);
