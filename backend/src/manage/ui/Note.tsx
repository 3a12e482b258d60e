import type { ReactNode } from 'react';
import { Icon } from './Icon';

const ROLES = { hint: undefined, done: 'status', problem: 'alert' };

interface NoteProps {
  tone?: keyof typeof ROLES;
  children: ReactNode;
}

export const Note = ({ tone = 'hint', children }: NoteProps) => (
  <div className={`note ${tone}`} role={ROLES[tone]}>
    <Icon name={tone === 'done' ? 'check' : 'alert'} />
    <div>{children}</div>
  </div>
);
