export function PairingPanel(): null {
  return null;
}
