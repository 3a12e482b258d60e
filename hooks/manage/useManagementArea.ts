import { fileTypeOf } from '@asara/contract/rules/files';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useConnection } from '@/hooks/useConnection';
import { useFormat } from '@/hooks/useFormat';
import { getErrorMessage } from '@/lib/i18n';
import { openOrShareFile, managementEntryQuery } from '@/lib/manage/managementArea';

export function useManagementArea(communityId: string) {
  const { api, device, prompts } = useRuntime();
  const look = { language: useFormat().language, theme: useTheme().scheme };
  const { data: entry, error } = useQuery({
    ...managementEntryQuery(api, communityId, useId(), look),
    enabled: useConnection() === 'online',
  });
  const file = useMutation({
    mutationFn: ({ url, type }: { url: string; type: string }) =>
      openOrShareFile(api, device, url, type),
    onError: (failure) => prompts.showToast({ message: getErrorMessage(failure), tone: 'problem' }),
  });

  return {
    url: entry?.url,
    error,
    isFetchingFile: file.isPending,
    /** A web view can neither save nor print, so the app fetches our own server's files itself. */
    takeOver(url: string) {
      const type = fileTypeOf(url);
      if (!type || !entry?.hasTicket) return false;
      if (!file.isPending) file.mutate({ url, type });
      return true;
    },
  };
}
