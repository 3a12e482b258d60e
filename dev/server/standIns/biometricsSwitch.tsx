import type { Bus } from '../bus';
import type { PanelTool } from '../panel/tool';

export function createBiometricsSwitch(_bus: Bus) {
  const tool: PanelTool = { title: 'Biometrics', render: () => null };
  return { tool };
}
