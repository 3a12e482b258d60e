interface BadgeProps {
  label: string;
  tone?: 'blue' | 'brass' | 'secured' | 'danger' | 'quiet';
}

export const Badge = ({ label, tone = 'blue' }: BadgeProps) => (
  <span className={`badge ${tone}`}>{label}</span>
);
