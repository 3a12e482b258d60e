import type { ManagementEntry, ManagementLook } from '@asara/contract/schemas/communities';
import { queryOptions } from '@tanstack/react-query';
import type { Api } from '../api/api';
import { download } from '../api/download';
import type { Device } from '../device/device';
import { MEMORY_ONLY } from '../readCache';

/** A ticket works once, so each opening asks for its own, and no refresh replaces it. */
export const managementEntryQuery = (
  api: Api,
  communityId: string,
  opening: string,
  look: ManagementLook,
) =>
  queryOptions({
    ...MEMORY_ONLY,
    gcTime: 0,
    staleTime: 'static',
    queryKey: ['management entry', opening],
    queryFn: () => api.post<ManagementEntry>(`/communities/${communityId}/management-ticket`, look),
  });

/** A PDF opens where it can be printed. A spreadsheet goes to the share sheet. */
export async function openOrShareFile(
  api: Api,
  { apiUrl, files }: Device,
  url: string,
  type: string,
) {
  const { pathname, search } = new URL(url);
  const { bytes, headers } = await download(api, apiUrl, pathname + search);
  const given = /filename="([\w.-]+)"/.exec(headers.get('content-disposition') ?? '')?.[1];
  const name = given ?? pathname.slice(pathname.lastIndexOf('/') + 1);
  await files.save(name, bytes);
  await (type === 'application/pdf' ? files.open(name, type) : files.share(name, type));
}
