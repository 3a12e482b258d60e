import type { ReactNode } from 'react';

interface CardProps {
  title?: string;
  /** A line of guidance under the title. */
  lead?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export const Card = ({ title, lead, action, children }: CardProps) => (
  <section className="card">
    {title && (
      <div className="title">
        <div>
          <h2>{title}</h2>
          {lead && <p className="quiet">{lead}</p>}
        </div>
        {action}
      </div>
    )}
    {children}
  </section>
);

/** Side by side on a laptop, one under the other on a phone. Suits cards and fields. */
export const Columns = ({ children }: { children: ReactNode }) => (
  <div className="columns">{children}</div>
);
