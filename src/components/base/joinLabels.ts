/** Builds one accessible name from the texts that a control shows. */
export function joinLabels(...labels: (string | number | undefined)[]): string {
  return labels.filter(label => label !== undefined && label !== '').join(', ');
}
