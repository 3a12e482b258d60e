import type { User } from '@asara/contract/schemas/accounts';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { MEMORY_ONLY } from '@/lib/readCache';
import { useFormat } from '../useFormat';

/** Keeps the stored user current, and has mail written in the language that the app is read in. */
export function useProfileSync() {
  const { api, settings } = useRuntime();
  const { language } = useFormat();
  useQuery({
    ...MEMORY_ONLY,
    staleTime: 0,
    queryKey: ['profile', language],
    async queryFn() {
      const known = await api.get<User>('/me');
      const user = known.language === language ? known : await api.patch<User>('/me', { language });
      if (JSON.stringify(user) !== JSON.stringify(settings.get().user))
        await settings.change({ user });
      return user;
    },
  });
}
