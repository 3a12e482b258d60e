import type { ComponentType } from 'react';

export interface WebViewProps {
  /** Only the first address is loaded, and the view stays on its origin. */
  url: string;
  title: string;
  onLoad(): void;
  /** A page could not be reached, or the system took the view's memory. */
  onFail(): void;
  /** Asked before each link is followed. True means that the app has dealt with it. */
  takeOver(url: string): boolean;
}

export type WebView = ComponentType<WebViewProps>;
