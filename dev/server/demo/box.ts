import type { Context } from '@asara/backend/context';

export async function addCoins(_context: Context) {}
