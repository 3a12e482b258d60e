/** Each feature words its own error codes under `errors`. They are looked up in one place. */
export function withErrors<Features extends Record<string, object>>(features: Features) {
  const lines = Object.values(features).map((feature) =>
    'errors' in feature ? feature.errors : {},
  );
  const errors: { unexpected: string } = Object.assign({}, ...lines);
  return { ...features, errors };
}
