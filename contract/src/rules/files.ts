const FILE_TYPES: Record<string, string> = { csv: 'text/csv', pdf: 'application/pdf' };

/** The management area's files are told from its pages by how their path ends. */
export function fileTypeOf(address: string): string | undefined {
  return FILE_TYPES[/^[^?#]*\.(csv|pdf)(?:[?#]|$)/.exec(address)?.[1] ?? ''];
}
