import { useText } from '../frame/pageSettings';
import { Filters } from '../ui/Filters';
import { moneyText } from './text';

interface YearFiltersProps {
  /** `undefined` stands for all years. */
  years: (number | undefined)[];
  current: number | undefined;
  getHref(year: number | undefined): string;
}

export const YearFilters = ({ years, current, getHref }: YearFiltersProps) => {
  const text = useText(moneyText);
  return (
    <Filters
      label={text.year}
      choices={years.map((year) => ({
        label: String(year ?? text.allYears),
        href: getHref(year),
        isCurrent: year === current,
      }))}
    />
  );
};
