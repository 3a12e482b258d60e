import { palettes } from '@asara/contract/palette';
import type { WidgetContent } from '@asara/contract/rules/widget';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';
import { phoneDate } from '@/lib/box/phoneDate';
import type { Widget } from '@/lib/device/widget';
import { BoxWidget } from './BoxWidget';

const KEY = 'widget';
/** As in app.config.js. */
const NAME = 'Box';

interface MidnightAlarm {
  redrawAtMidnight(widgetName: string): void;
}

export const storedContent = async (): Promise<WidgetContent | null> =>
  JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');

/** Each drawing asks for the next, so the alarm also comes back after the phone restarts. */
export function drawToday(content: WidgetContent, { width, height }: WidgetInfo) {
  requireNativeModule<MidnightAlarm>('MidnightAlarm').redrawAtMidnight(NAME);
  const props = { content, date: phoneDate(Date.now()), width, height };
  return {
    light: <BoxWidget {...props} palette={palettes.light} />,
    dark: <BoxWidget {...props} palette={palettes.dark} />,
  };
}

export const androidWidget: Widget = {
  async show(content) {
    await AsyncStorage.setItem(KEY, JSON.stringify(content));
    await requestWidgetUpdate({
      widgetName: NAME,
      renderWidget: (info) => drawToday(content, info),
    });
  },
};
