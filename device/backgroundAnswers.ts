import type { Runtime } from '@/lib/runtime';

export function registerBackgroundAnswers(_runtime: Runtime) {} // SLOT
