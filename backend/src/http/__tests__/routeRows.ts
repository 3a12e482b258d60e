import { ANYONE } from '@/test/support/routeTable';

export const routeRows = {
  'GET /health': { for: ANYONE },
  'GET /openapi.json': { for: ANYONE },
  'GET /assets/base.css': { for: ANYONE },
  'GET /assets/sora-light.ttf': { for: ANYONE },
  'GET /assets/sora-medium.ttf': { for: ANYONE },
};
