import { expect, test } from '../support/browserTest';
import { button, sheet, text } from '../support/gestures';

const EXPECTED_TEXT = '2 people who are coming will be told. Élie Tamir has no email address';

async function openPanelWithUnreachableAttendee({ server, community, phone }) {
  const service = await server.addService(community, { confirmed: 2 });
  const admin = await server.addUser(community, { roles: ['admin'] });
  const attendee = await server.addPerson(community, { name: 'Élie Tamir', email: null });
  await admin.put(`/services/${service.id}/attendance/${attendee.id}`, { state: 'confirmed' });
  return phone({ as: admin, path: '/admin' });
}

test('cancelling names the attendee who gets no notice', async ({ server, community, phone }) => {
  const page = await openPanelWithUnreachableAttendee({ server, community, phone });
  await button(page, 'Cancel service').click();
  await expect(sheet(page)).toContainText(EXPECTED_TEXT);
});

test('editing names the attendee who gets no notice', async ({ server, community, phone }) => {
  const page = await openPanelWithUnreachableAttendee({ server, community, phone });
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Where' }).fill('Courtyard');
  await expect(text(page, EXPECTED_TEXT)).toBeVisible();
});
