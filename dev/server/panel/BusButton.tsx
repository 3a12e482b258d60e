import type { ReactNode } from 'react';

interface BusButtonProps {
  topic: string;
  payload: Record<string, string>;
  pressed?: boolean;
  children: ReactNode;
}

export const BusButton = ({ topic, payload, pressed, children }: BusButtonProps) => (
  <form method="post" action={`/bus/${topic}`}>
    {Object.entries(payload).map(([name, value]) => (
      <input key={name} type="hidden" name={name} value={value} />
    ))}
    <button aria-pressed={pressed}>{children}</button>
  </form>
);
