import { expect } from 'vitest';
import { test } from '@/test/support/headlessPhone';

const queueAnswer = (phone, service) =>
  phone.app.outbox.add('answer', {
    serviceId: service.id,
    state: 'confirmed',
    tappedAt: Date.now(),
  });

test("an answer that waits for the clock check is not sent with the next user's token", async ({
  server,
  community,
  headlessPhone,
}) => {
  const service = await server.addService(community);
  const phone = await headlessPhone({ as: await server.addPerson(community) });
  const clockCheck = phone.network.holdReply('GET /health');
  await queueAnswer(phone, service);
  const releaseClockCheck = await clockCheck;

  await phone.signIn(await server.addPerson(community));
  releaseClockCheck();
  await phone.app.outbox.flush();

  expect(await server.rows('select person_id from attendance')).toEqual([]);
});

test('joining an account sends the answers that it left on this phone', async ({
  server,
  community,
  headlessPhone,
}) => {
  const joinedPerson = await server.addPerson(community);
  const { email } = joinedPerson;
  const phone = await headlessPhone({ as: joinedPerson });
  phone.network.setSignal('none');
  await queueAnswer(phone, await server.addService(community));
  await phone.app.outbox.flush();
  await phone.signIn(await server.addPerson(await server.addCommunity()));
  phone.network.setSignal('good');

  await phone.app.signIn.requestCode(email, 'addAddress');
  await phone.app.signIn.prove({ email, code: (await server.mail.take(email)).code, join: true });
  await phone.app.outbox.flush();

  expect(await server.rows('select person_id from attendance')).toEqual([
    { person_id: joinedPerson.id },
  ]);
});
