import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { i18n } from '@/lib/i18n';
import type { Runtime } from '@/lib/runtime';
import { emptyWidget } from '@/lib/widget/widgetContent';
import { drawToday, storedContent } from './androidWidget';

/** Android asks when the widget is added or resized, at midnight, and every 30 minutes. */
export function registerWidget({ ready }: Pick<Runtime, 'ready'>) {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const [content] = await Promise.all([storedContent(), ready]);
    // Nothing is stored until the app's first launch.
    renderWidget(drawToday(content ?? emptyWidget(i18n.t), widgetInfo));
  });
}
