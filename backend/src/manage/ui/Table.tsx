import type { ReactNode } from 'react';

interface Column<Row> {
  header: string;
  cell(row: Row): ReactNode;
  /**
   * On a phone a row is a stack of lines, with the first column as its title. "end" sits opposite
   * the title (one column at most), "labelled" shows its header, and "wide" is left out.
   */
  place?: 'end' | 'labelled' | 'wide';
  isFigure?: boolean;
}

interface TableProps<Row> {
  /** Names the table for screen readers. */
  label: string;
  columns: Column<Row>[];
  rows: Row[];
}

/** Goes inside a `Card`. */
export const Table = <Row,>({ label, columns, rows }: TableProps<Row>) => {
  const classes = columns.map(
    ({ place, isFigure }) => [place, isFigure && 'numeric'].filter(Boolean).join(' ') || undefined,
  );
  return (
    <table aria-label={label}>
      <thead>
        <tr>
          {columns.map(({ header }, at) => (
            <th key={at} scope="col" className={classes[at]}>
              {header}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, index) => (
          <tr key={index}>
            {columns.map(({ header, cell, place }, at) => (
              <td
                key={at}
                className={classes[at]}
                data-label={place === 'labelled' ? header : undefined}
              >
                {cell(row)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
};

/** Makes the whole row lead to a page. */
export const RowLink = ({ href, children }: { href: string; children: ReactNode }) => (
  <a className="row-link" href={href}>
    {children}
  </a>
);
