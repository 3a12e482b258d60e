import { useEffect } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { NoticeTap } from '@/lib/device/notifier';
import { answerFromNotice } from '@/lib/notices/answerFromNotice';
import { isForUser, showNotice } from '@/lib/notices/showNotice';
import { useLiveStream } from './useLiveStream';
import { useNotifierSetup } from './useNotifierSetup';
import { useOpenNotice } from './useOpenNotice';

/** Brings in notices and live counts, and acts on what is tapped in a notification. */
export function useNoticeSync() {
  const runtime = useRuntime();
  const openNotice = useOpenNotice();
  useNotifierSetup();
  useLiveStream(openNotice);

  useEffect(() => {
    const { notifier, push } = runtime.device;
    async function takeTap(tap: NoticeTap) {
      if (tap.opensApp && isForUser(runtime, tap.notice)) openNotice(tap.notice);
      await answerFromNotice(runtime, tap);
    }
    const stops = [
      notifier.onTap(takeTap),
      push?.onAction(takeTap),
      push?.onReceive((notice) => showNotice(runtime, notice, openNotice)),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [runtime, openNotice]);
}
