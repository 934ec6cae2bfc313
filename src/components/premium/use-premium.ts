export function useOpenUpgrade(): () => void {
  return () => undefined;
}
