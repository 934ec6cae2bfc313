export function NotifierPanel(): null {
  return null;
}
