import { z } from 'zod';

const SECURE_OR_LOOPBACK = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/i;

const variables = z.object({
  EXPO_PUBLIC_SYNC_URL: z
    .url({ error: 'Expected an address such as https://sync.example.com', abort: true })
    .regex(SECURE_OR_LOOPBACK, 'Expected https, since the identity token goes to this address')
    .regex(/^[^?#@]*$/, 'Expected an address with no sign-in, query or fragment')
    .optional(),
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: z
    .string()
    .endsWith('.apps.googleusercontent.com', 'Expected a web client id, which ends in .apps.googleusercontent.com')
    .optional(),
  EXPO_PUBLIC_PRODUCT_ID: z
    .string()
    .regex(/^[a-z0-9][a-z0-9_.]*$/, 'Expected lowercase letters, digits, _ and . only, which both stores take')
    .default('domaplan.premium'),
  EXPO_PUBLIC_IOS_BUNDLE_ID: z
    .string()
    .regex(/^[a-z0-9-]+(\.[a-z0-9-]+)+$/i, 'Expected an id such as com.example.domaplan, with no _')
    .default('app.domaplan'),
  EXPO_PUBLIC_ANDROID_PACKAGE: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'Expected a name such as com.example.domaplan, with no -')
    .default('app.domaplan'),
  EXPO_PUBLIC_APPLE_HOME: z.stringbool('Expected true or false').default(true),
  EXPO_PUBLIC_CARPLAY: z.stringbool('Expected true or false').default(false),
});

/** What differs between one team's release and another's. None of it is secret. */
export type ReleaseSettings = {
  /** With no slash at its end. Null builds an app without sync and backups. */
  syncUrl: string | null;
  /** The OAuth client of type Web that Android's identity tokens are made for. Android cannot sync without it. */
  googleClientId: string | null;
  /** The premium purchase, under the same id in both stores. */
  productId: string;
  iosBundleId: string;
  androidPackage: string;
  /** Needs the HomeKit capability on the App ID. */
  appleHome: boolean;
  /** Needs an entitlement that Apple grants by hand. */
  carPlay: boolean;
};

/** Throws with every wrong variable named. An empty one counts as unset. */
export function readReleaseSettings(environment: Record<string, string | undefined>): ReleaseSettings {
  const typed = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = variables.safeParse(Object.fromEntries(typed));
  if (error) throw new Error(`The release settings are wrong. See .env.example.\n${z.prettifyError(error)}`);
  return {
    syncUrl: data.EXPO_PUBLIC_SYNC_URL?.replace(/\/+$/, '') ?? null,
    googleClientId: data.EXPO_PUBLIC_GOOGLE_CLIENT_ID ?? null,
    productId: data.EXPO_PUBLIC_PRODUCT_ID,
    iosBundleId: data.EXPO_PUBLIC_IOS_BUNDLE_ID,
    androidPackage: data.EXPO_PUBLIC_ANDROID_PACKAGE,
    appleHome: data.EXPO_PUBLIC_APPLE_HOME,
    carPlay: data.EXPO_PUBLIC_CARPLAY,
  };
}

// Expo puts a variable into the bundle only where its whole name is written out.
export const releaseSettings = readReleaseSettings({
  EXPO_PUBLIC_SYNC_URL: process.env.EXPO_PUBLIC_SYNC_URL,
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
  EXPO_PUBLIC_PRODUCT_ID: process.env.EXPO_PUBLIC_PRODUCT_ID,
  EXPO_PUBLIC_IOS_BUNDLE_ID: process.env.EXPO_PUBLIC_IOS_BUNDLE_ID,
  EXPO_PUBLIC_ANDROID_PACKAGE: process.env.EXPO_PUBLIC_ANDROID_PACKAGE,
  EXPO_PUBLIC_APPLE_HOME: process.env.EXPO_PUBLIC_APPLE_HOME,
  EXPO_PUBLIC_CARPLAY: process.env.EXPO_PUBLIC_CARPLAY,
});
