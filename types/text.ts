export interface TitledText {
  title: string;
  text: string;
}

export interface LabeledValue {
  value: string;
  label: string;
}
