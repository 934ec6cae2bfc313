export const FREE_DEVICES = 3;

/** `devices` is adding one more, and `cameras` is seeing several at once. */
export const PREMIUM_FEATURES = ['devices', 'scenarios', 'cameras', 'widgets', 'car'] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

/** What the gate knows of a home. The demo shows every feature, and grants none to the owner's home. */
export type Standing = { premium: boolean; isDemo: boolean; deviceCount: number };

/** How many more may be added. Devices that are already there are never gated. */
export function deviceAllowance({ premium, isDemo, deviceCount }: Standing): number {
  return premium || isDemo ? Infinity : Math.max(0, FREE_DEVICES - deviceCount);
}

export function allows(feature: PremiumFeature, standing: Standing): boolean {
  return feature === 'devices' ? deviceAllowance(standing) > 0 : standing.premium || standing.isDemo;
}
