import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';

export function MetresField(props: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      trailing={<Text variant="caption">m</Text>}
      {...props}
    />
  );
}
