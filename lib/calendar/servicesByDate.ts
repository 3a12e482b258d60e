import type { Service } from '@asara/contract/schemas/minyan';

/** Each day's services in order. Of a service that is given twice, the newer or else the later stands. */
export function servicesByDate(services: Service[]): Partial<Record<string, Service[]>> {
  const newest = new Map<string, Service>();
  for (const service of services) {
    if (service.revision >= (newest.get(service.id)?.revision ?? 0))
      newest.set(service.id, service);
  }
  const inOrder = [...newest.values()].sort(
    (a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt),
  );
  const byDate: Record<string, Service[]> = {};
  for (const service of inOrder) (byDate[service.localDate] ??= []).push(service);
  return byDate;
}
