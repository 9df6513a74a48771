const numberFormat = new Intl.NumberFormat('en');

/** For example "1 dream" or "1,200 dreams". */
export function formatCount(count: number, noun: string): string {
  return `${numberFormat.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}
