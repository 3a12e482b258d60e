import type { ComponentProps, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';

interface Face {
  label: string;
  icon?: IconName;
  look?: 'filled' | 'soft' | 'plain' | 'danger';
}

export const LinkButton = ({
  label,
  icon,
  look = 'filled',
  ...link
}: Face & ComponentProps<'a'>) => (
  <a className={`button ${look}`} {...link}>
    {icon && <Icon name={icon} />}
    {label}
  </a>
);

export const Submit = ({
  label,
  icon,
  look = 'filled',
  ...button
}: Face & ComponentProps<'button'>) => (
  <button className={`button ${look}`} {...button}>
    {icon && <Icon name={icon} />}
    {label}
  </button>
);

/** Buttons side by side, which wrap on a phone. */
export const Actions = ({ children }: { children: ReactNode }) => (
  <div className="actions">{children}</div>
);
