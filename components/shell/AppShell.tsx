import { LockGate } from '@/components/lock/LockGate';
import { RootStack } from '@/components/navigation/RootStack';
import { Deferred } from '@/components/ui/Deferred';
import { QuestionSheet } from '@/components/ui/QuestionSheet';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastBar } from '@/components/ui/ToastBar';
import { useSetting } from '@/contexts/RuntimeContext';
import { useLaunch } from '@/hooks/useLaunch';
import { Providers } from './Providers';
import { SlowCallSpinner } from './SlowCallSpinner';
import { AccountSync, DeviceSync } from './BackgroundSync';

export const AppShell = () => {
  const isLaunched = useLaunch();
  const userId = useSetting('user')?.id;
  if (!isLaunched) return null;
  return (
    <Providers>
      <LockGate>
        <SheetHost>
          <RootStack />
          <SlowCallSpinner />
          <QuestionSheet />
        </SheetHost>
        <ToastBar />
      </LockGate>
      <Deferred>
        <DeviceSync />
      </Deferred>
      {userId !== undefined && <AccountSync key={userId} />}
    </Providers>
  );
};
