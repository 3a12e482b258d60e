import { parseArgs } from 'node:util';
import { newCommunity } from '@asara/contract/schemas/communities';
import { createCommunity } from '../communities/createCommunity';
import { OperatorError } from '../settings';
import type { Command } from './command';

const text = { type: 'string' } as const;
const options = {
  name: text,
  city: text,
  timezone: text,
  'admin-email': text,
  'admin-name': text,
  latitude: text,
  longitude: text,
  language: text,
  israel: { type: 'boolean', default: false },
} as const;

const isNegativeNumber = (arg = '') => /^-[\d.,]+$/.test(arg);

/** parseArgs takes "--longitude -73.9" for a missing value, and wants "--longitude=-73.9". */
const attachNegativeNumbers = (args: string[]) =>
  args.flatMap((arg, index) => {
    if (isNegativeNumber(arg)) return [];
    return isNegativeNumber(args[index + 1]) ? `${arg}=${args[index + 1]}` : arg;
  });

const degrees = (typed?: string) => (typed?.trim() ? Number(typed.replace(',', '.')) : null);
const asFlag = (field: string) => `--${field.replace(/[A-Z]/g, '-$&').toLowerCase()}`;

export const communityCreate: Command = {
  name: 'community:create',
  usage:
    '--name --city --timezone --admin-email [--admin-name --latitude --longitude --israel --language]',
  async run(store, args) {
    const { values } = parseArgs({ args: attachNegativeNumbers(args), options });
    const input = newCommunity.safeParse(
      {
        ...values,
        adminEmail: values['admin-email'],
        adminName: values['admin-name'],
        latitude: degrees(values.latitude),
        longitude: degrees(values.longitude),
        inIsrael: values.israel,
      },
      { error: (issue) => (issue.input === undefined ? 'Required' : undefined) },
    );
    if (!input.success) {
      const faults = input.error.issues.map(
        (issue) => `${asFlag(String(issue.path[0]))}: ${issue.message}`,
      );
      throw new OperatorError(faults.join('\n'));
    }
    const community = await createCommunity(store, input.data);
    return `Created ${community.name}. ${input.data.adminEmail} can now sign in as its admin.\n${community.id}\n`;
  },
};
