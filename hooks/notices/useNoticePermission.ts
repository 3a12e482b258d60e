import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { askPermission, permissionQuery } from '@/lib/notices/noticeQueries';

export function useNoticePermission() {
  const { device, queries } = useRuntime();
  const { data: permission, refetch } = useQuery(permissionQuery(device.notifier));
  return {
    permission,
    /** Asks, or opens the phone's settings once the system no longer does. */
    async turnOn() {
      if (permission === 'askable') return void (await askPermission(queries, device.notifier));
      await device.notifier.openSettings();
      await refetch();
    },
  };
}
