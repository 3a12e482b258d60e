import type { ReactNode } from 'react';
import { Mark } from '../../pages/Mark';
import { Shell } from './Shell';

interface AccessLayoutProps {
  title: string;
  lead: string;
  children: ReactNode;
}

/** A page for someone who is not inside a community yet. */
export const AccessLayout = ({ title, lead, children }: AccessLayoutProps) => (
  <Shell title={title}>
    <div className="sky">
      <main className="small-page">
        <Mark size={96} />
        <h1>{title}</h1>
        <p className="quiet">{lead}</p>
        {children}
      </main>
    </div>
  </Shell>
);
