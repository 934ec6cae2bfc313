export function PremiumPanel(): null {
  return null;
}
