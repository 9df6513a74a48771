/** The rejection handler for best-effort work whose failure loses no data. */
export function ignoreError(): undefined {
  return undefined;
}
