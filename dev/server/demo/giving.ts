import { wallClockIn } from '@asara/backend/communities/zones';
import type { Context } from '@asara/backend/context';
import { bankAccounts, donations, pledges } from '@asara/backend/giving/tables';
import { structuredReference } from '@asara/backend/giving/transferDetails';
import { PAYMENT_MEANS, type PaymentMeans } from '@asara/contract/rules/giving';
import { daysBetween, shiftDate, weekdayOf } from '@asara/contract/rules/time';
import { COMMUNITIES, congregationOf, demoId, PLACES, type Place } from './cast';

/** Valid in form, with a bank code of zeros. Antwerp has entered no account. */
const ACCOUNTS = [
  {
    communityId: COMMUNITIES.paris.id,
    holder: 'Association Beth Shalom',
    iban: 'FR7600000000001234567890134',
  },
  {
    communityId: COMMUNITIES.marseille.id,
    holder: 'Association Ohel Sarah',
    iban: 'FR7600000000001098765432154',
  },
];
const EUROS = [18, 26, 52, 36, 101, 18, 180, 52, 72, 360, 26];
const OCCASIONS = ['Aliyah', 'Maftir', 'Kiddush', 'Hagbaha', 'Yahrzeit', 'Petiha'];

const nth = <Item>(items: readonly Item[], serial: number) => items[serial % items.length] as Item;

function createBooks(today: string) {
  const gifts: (typeof donations.$inferInsert)[] = [];
  const promises: (typeof pledges.$inferInsert)[] = [];

  function donor(place: Place, personId: string) {
    const record = (euros: number, date: string) => ({
      communityId: COMMUNITIES[place].id,
      personId,
      amountCents: euros * 100,
      createdAt: new Date(`${date}T19:00Z`),
    });
    function give(euros: number, daysAgo: number, means: PaymentMeans, more = {}) {
      const receivedOn = shiftDate(today, -daysAgo);
      const row = record(euros, receivedOn);
      const method = means === 'card' ? 'card' : 'other';
      gifts.push({
        ...row,
        method,
        means,
        status: 'paid',
        receivedOn,
        settledAt: row.createdAt,
        ...more,
      });
    }
    return {
      give,
      announceTransfer(euros: number, daysAgo: number) {
        const awaited = { status: 'pending', receivedOn: null, settledAt: null };
        give(euros, daysAgo, 'transfer', { ...awaited, paymentRef: structuredReference() });
      },
      /** On a Shabbat, due in four weeks. What is paid comes a week later. */
      pledge(euros: number, weeksAgo: number, occasion: string, paidEuros = 0) {
        const daysAgo = weeksAgo * 7 + weekdayOf(today) + 1;
        const pledgedOn = shiftDate(today, -daysAgo);
        const id = demoId('pledge', promises.length);
        promises.push({
          ...record(euros, pledgedOn),
          id,
          occasion,
          pledgedOn,
          dueDate: shiftDate(pledgedOn, 29),
        });
        if (paidEuros)
          give(paidEuros, daysAgo - 8, nth(PAYMENT_MEANS, promises.length), { pledgeId: id });
      },
    };
  }
  return { gifts, promises, donor };
}

export async function addGiving({ db, clock }: Context) {
  const today = wallClockIn(COMMUNITIES.paris.timezone, clock.now()).date;
  const lastYear = (day: string) => daysBetween(`${Number(today.slice(0, 4)) - 1}-${day}`, today);
  const { gifts, promises, donor } = createBooks(today);
  const login = (place: Place, name: string) => donor(place, demoId(place, `${name}@example.org`));

  const david = login('paris', 'member');
  david.pledge(52, 0, 'Aliyah');
  david.pledge(180, 2, 'Kiddush', 52);
  david.give(360, lastYear('09-22'), 'card');
  david.give(101, lastYear('03-03'), 'cash');
  david.give(26, 1, 'card');
  login('marseille', 'member').give(108, lastYear('06-14'), 'card');
  login('paris', 'official').pledge(101, 6, 'Maftir', 101);
  login('paris', 'admin').give(520, lastYear('09-20'), 'transfer');
  login('antwerp', 'admin').give(180, lastYear('04-12'), 'transfer');
  const esther = login('paris', 'donor');
  for (let daysAgo = 33; daysAgo < lastYear('01-01'); daysAgo += 30)
    esther.give(36, daysAgo, 'transfer');
  esther.announceTransfer(36, 3);

  for (const place of PLACES) {
    for (const [index, { id }] of congregationOf(place).entries()) {
      const person = donor(place, id);
      for (let serial = index * 5; serial < index * 5 + (index % 5); serial++)
        person.give(
          nth(EUROS, serial),
          1 + ((serial * 47) % lastYear('01-01')),
          nth(PAYMENT_MEANS, serial),
        );
      if (index % 6 === 1)
        person.give(nth(EUROS, index), 1 + (index % 5), nth(PAYMENT_MEANS, index));
      if (index % 8 === 2)
        person.give(150, lastYear('09-06'), 'cheque', { eligible: false, note: 'Seat' });
      if (index % 13 === 4 && place !== 'antwerp')
        person.announceTransfer(nth(EUROS, index), 1 + (index % 4));
      if (index % 2) continue;
      const [euros, weeksAgo] = [nth(EUROS, index), index % 11];
      const paidEuros = weeksAgo < 2 ? 0 : nth([euros, 0, Math.floor(euros / 2), euros], index / 2);
      person.pledge(euros, weeksAgo, nth(OCCASIONS, index / 2), paidEuros);
    }
  }

  await db.insert(bankAccounts).values(ACCOUNTS);
  await db.insert(pledges).values(promises);
  await db.insert(donations).values(gifts);
}
