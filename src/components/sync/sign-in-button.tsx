import type { ReactElement } from 'react';

import { useScheme } from '@/lib/theme/use-theme';
import { useSession } from '@/stores/hooks';

import { Button } from '../ui/button';

/** The height of a large `Button`, so that the layout does not shift when one replaces the other. */
const BUTTON_HEIGHT = 52;

type SignInButtonProps = { label: string; busy: boolean; onPress: () => void };

/** Renders the account provider's own button if it has one. That has no busy state, so `Button` shows the spinner. */
export function SignInButton({ label, busy, onPress }: SignInButtonProps): ReactElement {
  const colorScheme = useScheme();
  const ProviderButton = useSession().services.cloud?.account.Button;
  if (!ProviderButton || busy) return <Button label={label} busy={busy} onPress={onPress} />;
  return <ProviderButton colorScheme={colorScheme} height={BUTTON_HEIGHT} onPress={onPress} />;
}
