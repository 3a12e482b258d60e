import type { Receipt } from '@asara/contract/schemas/receipts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { download } from '@/lib/api/download';
import { getErrorMessage } from '@/lib/i18n';

/** A receipt never changes, so it is downloaded once and then opens offline too. */
export function useReceiptFile({ id, number, fileUrl }: Receipt) {
  const { t } = useTranslation();
  const { api, device, prompts } = useRuntime();
  const { files, apiUrl } = device;
  // Two communities can use the same number.
  const name = `${t('giving.receipts.fileName')}-${number}-${id.slice(0, 8)}.pdf`;

  const { mutate, isPending } = useMutation({
    async mutationFn(action: 'open' | 'share') {
      if (!files.has(name)) {
        const { bytes } = await download(api, apiUrl, new URL(fileUrl, apiUrl).pathname);
        await files.save(name, bytes);
      }
      await files[action](name, 'application/pdf');
    },
    onError: (error) => prompts.showToast({ message: getErrorMessage(error), tone: 'problem' }),
  });
  const start = (action: 'open' | 'share') => () => void (isPending || mutate(action));
  return { open: start('open'), share: start('share'), isBusy: isPending };
}
