export function NetworkPanel(): null {
  return null;
}
