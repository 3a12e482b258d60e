import type { Context } from '@asara/backend/context';
import type { FastifyInstance } from 'fastify';
import type { ReactNode } from 'react';

/**
 * One section of the dev panel. The panel is drawn again after every message on the bus. A form
 * that posts to /bus/TOPIC needs no route of its own.
 */
export interface PanelTool {
  title: string;
  render(context: Context): ReactNode | Promise<ReactNode>;
  addRoutes?(http: FastifyInstance, context: Context): void;
}
