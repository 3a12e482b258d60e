import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';

interface EmptyProps {
  icon: IconName;
  title?: string;
  message: string;
  action?: ReactNode;
}

export const Empty = ({ icon, title, message, action }: EmptyProps) => (
  <div className="empty">
    <span className="halo">
      <Icon name={icon} />
    </span>
    {title && <strong>{title}</strong>}
    <p className="quiet">{message}</p>
    {action}
  </div>
);
