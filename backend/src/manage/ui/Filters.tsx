interface FiltersProps {
  label: string;
  choices: { label: string; href: string; isCurrent: boolean }[];
}

/** Links that narrow the list under them. */
export const Filters = ({ label, choices }: FiltersProps) => (
  <nav className="filters" aria-label={label}>
    {choices.map((choice) => (
      <a key={choice.href} href={choice.href} aria-current={choice.isCurrent || undefined}>
        {choice.label}
      </a>
    ))}
  </nav>
);
