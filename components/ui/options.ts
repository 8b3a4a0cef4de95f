export interface Option<Value = string> {
  value: Value;
  label: string;
}

export function findOptionLabel<Value>(options: readonly Option<Value>[], value: Value | null | undefined) {
  return options.find((option) => option.value === value)?.label;
}
