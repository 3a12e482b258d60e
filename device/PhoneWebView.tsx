import type { WebView } from '@/lib/device/webView';

export const PhoneWebView: WebView = {}; // SLOT
