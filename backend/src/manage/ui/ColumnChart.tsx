interface ChartColumn {
  label: string;
  value: number;
  /** The value in words, above its column. */
  figure: string;
  tone?: 'secured' | 'brass';
}

interface ColumnChartProps {
  label: string;
  columns: ChartColumn[];
  /** The value of a full column. The largest one, by default. */
  full?: number;
}

/** A list, so that a screen reader reads each label and figure. More than seven lie flat on a phone. */
export const ColumnChart = ({ label, columns, full }: ColumnChartProps) => {
  const scale = full ?? Math.max(1, ...columns.map(({ value }) => value));
  return (
    <ol className={columns.length > 7 ? 'chart long' : 'chart'} aria-label={label}>
      {columns.map((column, index) => {
        const share = `${Math.round((100 * Math.max(0, column.value)) / scale)}%`;
        return (
          <li key={index} className={column.tone}>
            <span>{column.label}</span>
            <svg aria-hidden="true">
              <rect className="upright" width="100%" height={share} />
              <rect className="flat" width={share} height="100%" />
            </svg>
            <b>{column.figure}</b>
          </li>
        );
      })}
    </ol>
  );
};
