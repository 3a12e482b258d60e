import { useLayoutEffect, useRef } from 'react';
import type { VeilProps } from '@/lib/device/biometrics';

const whole = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** Hidden nodes can be read in a browser, so they leave the document. React goes on updating them. */
export const BrowserVeil = ({ isDown, children }: VeilProps) => {
  const content = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const node = content.current;
    const place = node?.parentNode;
    if (!isDown || !node || !place) return;
    node.remove();
    return () => place.append(node);
  }, [isDown]);
  return (
    <div style={whole}>
      <div ref={content} style={whole}>
        {children}
      </div>
    </div>
  );
};
