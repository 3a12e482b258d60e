import type { Context } from '@asara/backend/context';

export async function addGiving(_context: Context) {}
