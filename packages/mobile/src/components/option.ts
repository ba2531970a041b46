export interface Option<Value> {
  value: Value;
  label: string;
}

/** Options for values that are their own labels, such as levels. */
export function createOptions<Value extends string | number>(
  values: readonly Value[],
): Option<Value>[] {
  return values.map((value) => ({ value, label: String(value) }));
}
