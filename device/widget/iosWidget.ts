import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';
import type { Widget } from '@/lib/device/widget';

export const iosWidget: Widget = {
  async show(content) {
    const appGroup = `group.${Constants.expoConfig?.ios?.bundleIdentifier}`;
    new ExtensionStorage(appGroup).set('widget', JSON.stringify(content));
    ExtensionStorage.reloadWidget();
  },
};
