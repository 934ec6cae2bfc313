export function PropertyChoiceSheet(): null {
  return null;
}
