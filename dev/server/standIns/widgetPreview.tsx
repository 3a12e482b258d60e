import type { Bus } from '../bus';
import type { PanelTool } from '../panel/tool';

export function createWidgetPreview(_bus: Bus) {
  const tool: PanelTool = { title: 'Widget', render: () => null };
  return { tool };
}
