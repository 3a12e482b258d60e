import { ALL_WEEKDAYS } from '@asara/contract/rules/schedule';

export const createFixedTime = (localTime) => ({ kind: 'fixed', localTime });

export const BEFORE_SUNSET = {
  kind: 'sun',
  event: 'sunset',
  offsetMinutes: -20,
  rounding: 'down5',
};

/** A request body for a daily 07:00 Shacharit, with `fields` overriding the defaults. */
export const buildLine = (communityId, fields = {}) => ({
  communityId,
  type: 'shacharit',
  weekdays: ALL_WEEKDAYS,
  time: createFixedTime('07:00'),
  location: 'Main hall',
  ...fields,
});

export const postLine = (official, fields?) =>
  official.post('/schedule-lines', buildLine(official.person.communityId, fields));

export async function addLine(official, fields?) {
  const { status, body } = await postLine(official, fields);
  if (status !== 201) throw new Error(`POST /schedule-lines returned ${status}: ${body.message}`);
  return body;
}

export const putStandingAnswer = (user, line, weekdays) =>
  user.put(`/schedule-lines/${line.id}/attendance`, { weekdays });

export const listServices = async (user) =>
  (await user.get(`/communities/${user.person.communityId}/services`)).body;

export const getServiceOn = async (user, date) =>
  (await listServices(user)).find(({ localDate }) => localDate === date);
