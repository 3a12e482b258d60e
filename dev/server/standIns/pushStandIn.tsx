import type { Bus } from '../bus';
import type { PanelTool } from '../panel/tool';

export function createPushStandIn(_bus: Bus) {
  const tool: PanelTool = { title: 'Push', render: () => null };
  return { sender: undefined, tool };
}
