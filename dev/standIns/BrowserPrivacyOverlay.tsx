import { useLayoutEffect, useRef } from 'react';
import type { PrivacyOverlayProps } from '@/lib/device/biometrics';

const whole = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** Hidden nodes can be read in a browser, so they leave the document. React goes on updating them. */
export const BrowserPrivacyOverlay = ({ isActive, children }: PrivacyOverlayProps) => {
  const content = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const node = content.current;
    const place = node?.parentNode;
    if (!isActive || !node || !place) return;
    node.remove();
    return () => place.append(node);
  }, [isActive]);
  return (
    <div style={whole}>
      <div ref={content} style={whole}>
        {children}
      </div>
    </div>
  );
};
