export type WebView = object; // SLOT
