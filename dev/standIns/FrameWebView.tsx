import type { WebView } from '@/lib/device/webView';

export const FrameWebView: WebView = {}; // SLOT
