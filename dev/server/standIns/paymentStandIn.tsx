import type { Bus } from '../bus';
import type { PanelTool } from '../panel/tool';

export function createPaymentStandIn(_bus: Bus) {
  const tool: PanelTool = { title: 'Payments', render: () => null };
  return { provider: undefined, tool };
}
