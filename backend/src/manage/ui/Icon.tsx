const circle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const OUTLINES = {
  alert: `${circle(12, 12, 9)}M12 7.5V13m0 3.4v.1`,
  back: 'm15 5-7 7 7 7',
  bank: 'M3 9.5 12 4l9 5.5ZM6 13v4m6-4v4m6-4v4M3.5 20h17',
  calendar:
    'M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2ZM4 10h16M8 3v4m8-4v4',
  cash: `M3 6.5h18v11H3Z${circle(12, 12, 2.5)}`,
  chart: 'M4 20v-7h4v7Zm6 0V4h4v16Zm6 0V9h4v11Z',
  check: 'm5 12.5 4.5 4.5L19 7',
  clock: `${circle(12, 12, 9)}M12 7v5l3.5 2`,
  download: 'M12 4v11m-4.5-4.5L12 15l4.5-4.5M4 16v4h16v-4',
  edit: 'm4 20 1-4.5L16.5 4 20 7.5 8.5 19ZM14 6.5l3.5 3.5',
  forward: 'm9 5 7 7-7 7',
  heart: 'M12 20C6 16 3 12.5 3 9a4.6 4.6 0 0 1 9-1.4A4.6 4.6 0 0 1 21 9c0 3.5-3 7-9 11Z',
  house: 'M4 20V10l8-6.5 8 6.5v10Zm5.5 0v-4.5a2.5 2.5 0 0 1 5 0V20',
  mail: 'M3 5.5h18v13H3Zm0 1.5 9 6.5L21 7',
  people: `${circle(9, 8, 3.5)}M2.5 20a6.5 5.5 0 0 1 13 0ZM16 4.7a3.5 3.5 0 0 1 0 6.6m2 3.7c2 .8 3.5 2.6 3.5 5H19`,
  plus: 'M12 5v14M5 12h14',
  print: 'M7 8V3.5h10V8M7 17H3.5V8h17v9H17M7 13h10v7.5H7Z',
  receipt: 'M6 3h8l5 5v13H6Zm8 0v5h5M9.5 13h6m-6 4h6',
  ribbon: 'M6 3.5h12V21l-6-4.5L6 21Z',
  search: `${circle(10.5, 10.5, 6.5)}M15.5 15.5 20 20`,
  upload: 'M12 15V4M7.5 8.5 12 4l4.5 4.5M4 16v4h16v-4',
};

export type IconName = keyof typeof OUTLINES;

export const Icon = ({ name }: { name: IconName }) => (
  <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d={OUTLINES[name]} />
  </svg>
);
