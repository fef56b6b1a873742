export type Option<Value> = { value: Value; label: string };

export type SelectionProps<Value> = {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
};
