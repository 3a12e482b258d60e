import type { Bus } from '../bus';
import { BusButton } from '../panel/BusButton';
import type { PanelTool } from '../panel/tool';

const CHECKS = { biometrics: 'Face or fingerprint', passcode: 'Passcode only', none: 'Neither' };

export function createBiometricsSwitch(bus: Bus) {
  const tool: PanelTool = {
    title: 'Biometrics',
    render() {
      const reported = bus.latest('ownerCheck') as { check: string } | undefined;
      return (
        <>
          <small>What the phone has set up</small>
          <div className="buttons">
            {Object.entries(CHECKS).map(([check, label]) => (
              <BusButton
                key={check}
                topic="setOwnerCheck"
                payload={{ check }}
                pressed={check === (reported?.check ?? 'biometrics')}
              >
                {label}
              </BusButton>
            ))}
          </div>
          <small>With the lock on in Settings, leave the app and come back after</small>
          <div className="buttons">
            {['4', '6'].map((minutes) => (
              <BusButton key={minutes} topic="leaveApp" payload={{ minutes }}>
                {minutes} minutes
              </BusButton>
            ))}
          </div>
        </>
      );
    },
  };
  return { tool };
}
