import { ringDots } from '@asara/contract/rules/ring';

export const Mark = ({ size }: { size: number }) => (
  <svg className="mark" width={size} height={size} viewBox="0 0 100 100" aria-hidden="true">
    {ringDots(50, 41).map(({ x, y }, index) => (
      <circle key={index} cx={x.toFixed(1)} cy={y.toFixed(1)} r="8" />
    ))}
  </svg>
);
