import type { Context } from '@asara/backend/context';

export async function addReceipts(_context: Context) {}
