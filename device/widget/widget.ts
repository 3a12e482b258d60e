import { Platform } from 'react-native';
import { androidWidget } from './androidWidget';
import { iosWidget } from './iosWidget';

export const widget = Platform.OS === 'android' ? androidWidget : iosWidget;
