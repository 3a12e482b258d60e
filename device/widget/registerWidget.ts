import type { Runtime } from '@/lib/runtime';

export function registerWidget(_runtime: Runtime) {} // SLOT
