import { mdiCheck } from '@mdi/js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Row } from './rows';
import type { Option } from './segmented';
import { Sheet } from './sheet';

type ChoiceSheetProps<T> = {
  visible: boolean;
  title: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChoose: (value: T) => void;
  onClose: () => void;
};

/** Picks one of a list, and closes. */
export function ChoiceSheet<T>({ options, value, onChoose, ...sheet }: ChoiceSheetProps<T>): ReactElement {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title} className="-mx-2">
        {options.map(({ value: offered, ...row }) => (
          <Row
            key={String(offered)}
            {...row}
            role="radio"
            aria-checked={offered === value}
            className={offered === value ? 'min-h-14 rounded-2xl bg-sunken px-3' : 'min-h-14 px-3'}
            trailing={offered === value && <Icon path={mdiCheck} color="green" />}
            onPress={() => {
              sheet.onClose();
              onChoose(offered);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
