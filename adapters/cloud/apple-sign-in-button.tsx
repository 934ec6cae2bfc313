import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as ButtonStyle,
  AppleAuthenticationButtonType as ButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';

import type { ProviderButtonProps } from '@/services/cloud';

/** Apple's guidelines require the black style on a light background, and the white style on a dark one. */
export function AppleSignInButton({ colorScheme, height, onPress }: ProviderButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={ButtonType.CONTINUE}
      buttonStyle={colorScheme === 'dark' ? ButtonStyle.WHITE : ButtonStyle.BLACK}
      cornerRadius={height / 2}
      style={{ width: '100%', height }}
      onPress={onPress}
    />
  );
}
