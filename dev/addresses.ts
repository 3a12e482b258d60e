declare global {
  /** Browser tests share one export between servers, and set this before the page loads. */
  var asaraAddresses: { api: string; panel: string } | undefined;
}

export const addresses = globalThis.asaraAddresses ?? {
  api: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  panel: process.env.EXPO_PUBLIC_PANEL_URL ?? 'http://localhost:3001',
};
