import { expect } from 'vitest';
import { test } from '@/test/support/serverTest';

const JSON_HEADERS = { 'content-type': 'application/json' };

test('an empty JSON body is accepted where the body is optional', async ({ server, community }) => {
  const official = await server.addUser(community, { roles: ['official'] });
  const service = await server.addService(community);

  const response = await official.post(`/services/${service.id}/callout`, undefined, JSON_HEADERS);

  expect(response.body).toMatchObject({ serviceId: service.id });
});

test('an empty JSON body is rejected where the body is required', async ({ server }) => {
  const response = await server.stranger.post('/auth/request', undefined, JSON_HEADERS);

  expect(response).toMatchObject({ status: 400, body: { error: 'invalid_request' } });
});
