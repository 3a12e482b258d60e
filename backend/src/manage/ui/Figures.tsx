import type { ReactNode } from 'react';

interface FigureProps {
  label: string;
  value: string;
  detail?: string;
  href?: string;
}

export const Figure = ({ label, value, detail, href }: FigureProps) => {
  const Tile = href ? 'a' : 'div';
  return (
    <Tile className="card figure" href={href}>
      <span className="overline">{label}</span> <strong>{value}</strong>{' '}
      {detail && <small>{detail}</small>}
    </Tile>
  );
};

export const Figures = ({ children }: { children: ReactNode }) => (
  <div className="figures">{children}</div>
);
