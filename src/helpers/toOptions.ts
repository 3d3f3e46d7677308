/** Turns a table of labels into the options of a picker, in the order of `values`. */
export default function toOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): {value: Value; label: string}[] {
  return values.map(value => ({value, label: labels[value]}));
}
