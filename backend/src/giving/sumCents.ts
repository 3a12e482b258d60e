export const sumCents = (records: { amountCents: number }[]) =>
  records.reduce((total, { amountCents }) => total + amountCents, 0);
