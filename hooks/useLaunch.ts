import { Sora_300Light } from '@expo-google-fonts/sora/300Light';
import { Sora_500Medium } from '@expo-google-fonts/sora/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { fonts } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';

const FONT_FILES = {
  [fonts.light]: Sora_300Light,
  [fonts.medium]: Sora_500Medium,
  ...Ionicons.font,
};

/** Whether the fonts and this phone's data are loaded. The splash screen stays until they are. */
export function useLaunch(): boolean {
  const { ready } = useRuntime();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [load, setLoad] = useState<PromiseSettledResult<void>>();
  const isLaunched = load !== undefined && (hasFonts || fontError !== null);

  useEffect(() => {
    void Promise.allSettled([ready]).then(([result]) => setLoad(result));
  }, [ready]);
  useEffect(() => {
    if (isLaunched) hide();
  }, [isLaunched]);

  if (load?.status === 'rejected') throw load.reason;
  return isLaunched;
}
