import type { User } from '@asara/contract/schemas/accounts';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { MEMORY_ONLY } from '@/lib/readCache';
import { useFormat } from '../useFormat';

/** Refreshes the stored user, and sets the server's `language` for email to the app's language. */
export function useProfileSync() {
  const { api, account } = useRuntime();
  const { language } = useFormat();
  useQuery({
    ...MEMORY_ONLY,
    staleTime: 0,
    queryKey: ['profile', language],
    async queryFn() {
      const fetched = await api.get<User>('/me');
      const user =
        fetched.language === language ? fetched : await api.patch<User>('/me', { language });
      await account.updateUser(user);
      return user;
    },
  });
}
