import { useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useSetting } from '@/contexts/RuntimeContext';
import { emptyWidget, widgetContent } from '@/lib/widget/widgetContent';
import { useBox, usePhoneDate } from '../box/useBox';
import { useFormat } from '../useFormat';

/** Keeps the home-screen widget in step with the box, the date, the language and the sign-in. */
export function useWidgetSync() {
  const { widget } = useRuntime().device;
  const { t } = useTranslation();
  const { language } = useFormat();
  const isSignedIn = useSetting('user') !== null;
  const today = usePhoneDate();
  // The falling coin is drawn first.
  const { on } = useDeferredValue(useBox());

  useEffect(() => {
    void widget.show(isSignedIn ? widgetContent(on, today, t, language) : emptyWidget(t));
  }, [widget, isSignedIn, on, today, t, language]);
}
