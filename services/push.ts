export interface Push {
  placeholder?: true;
}
