// React reads this as it loads, and its development build draws pages and mail far more slowly.
process.env.NODE_ENV ??= 'production';
const { serve } = await import('./serve');

// A deployment hands in its own push sender and payment provider here.
await serve({});
