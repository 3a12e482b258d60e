import type { Context } from '@asara/backend/context';

export async function addSchedule(_context: Context) {}
