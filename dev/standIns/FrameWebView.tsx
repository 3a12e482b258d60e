import type { WebView } from '@/lib/device/webView';

/** A frame tells neither of its links nor of its failures. The browser downloads files itself. */
export const FrameWebView: WebView = ({ url, title, onLoad }) => (
  <iframe src={url} title={title} onLoad={onLoad} style={{ flex: 1, border: 0 }} />
);
