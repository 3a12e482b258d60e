import { serve } from './serve';

// A deployment hands in its own push sender and payment provider here.
await serve({});
