export const allRouteRows = Object.assign(
  {},
  ...Object.values(import.meta.glob('../**/routeRows.ts', { eager: true, import: 'routeRows' })),
);
