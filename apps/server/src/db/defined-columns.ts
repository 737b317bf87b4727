/** An edit's columns without those that it leaves alone. */
export function definedColumns<Row>(columns: Partial<Row>): Partial<Row> {
  const entries = Object.entries(columns).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries) as Partial<Row>;
}
