import { readFileSync } from 'node:fs';
import { OPERATOR } from '@asara/backend/accounts/caller';
import { wallClockIn } from '@asara/backend/communities/zones';
import type { Context } from '@asara/backend/context';
import { issueReceipts } from '@asara/backend/receipts/issueReceipts';
import { isOfYear } from '@asara/backend/receipts/numbering';
import { issuers, receipts } from '@asara/backend/receipts/tables';
import type { Issuer } from '@asara/contract/schemas/receipts';
import { COMMUNITIES, PLACES, type Place } from './cast';

const signature = readFileSync(new URL('signature.jpg', import.meta.url), 'base64');

export const PARIS_ISSUER: Issuer = {
  form: 'french',
  name: 'Association Beth Shalom',
  street: '18 rue des Tilleuls',
  postalCode: '75019',
  city: 'Paris',
  country: '',
  registration: 'W000000018',
  purpose: 'Subvenir aux frais, à l’entretien et à l’exercice public du culte israélite',
  category: 'worship',
  wealthTax: false,
  signerName: 'Raphaël Benichou',
  signerRole: 'Trésorier',
  signature: `data:image/jpeg;base64,${signature}`,
};

const ISSUERS: Record<Place, Issuer> = {
  paris: PARIS_ISSUER,
  marseille: {
    ...PARIS_ISSUER,
    name: 'Association Ohel Sarah',
    street: '26 boulevard des Oliviers',
    postalCode: '13008',
    city: 'Marseille',
    registration: 'W000000026',
    signerName: 'Ruben Bloch',
    signerRole: 'Président',
  },
  antwerp: {
    ...PARIS_ISSUER,
    form: 'statement',
    name: 'Etz Haim vzw',
    street: 'Lindenlei 36',
    postalCode: '2018',
    city: 'Antwerp',
    country: 'Belgium',
    registration: '0000.000.097',
    purpose: '',
    signerRole: 'Treasurer',
  },
};

/** Last year's receipts, as if long since sent. Each file is made when it is first opened. */
export const addReceipts = (context: Context) =>
  context.transaction(async (tx) => {
    const now = context.clock.now();
    for (const place of PLACES) {
      const { id: communityId, timezone } = COMMUNITIES[place];
      const year = parseInt(wallClockIn(timezone, now).date) - 1;
      await tx.insert(issuers).values({ ...ISSUERS[place], communityId, createdAt: now });
      await issueReceipts({ ...context, transaction: (work) => work(tx) }, OPERATOR, {
        communityId,
        year,
      });
      await tx.update(receipts).set({ dispatchedAt: now }).where(isOfYear(communityId, year));
    }
  });
