import { mdiClose, mdiMagnify } from '@mdi/js';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './icon';
import { RoundButton } from './round-button';
import { InsideSheet } from './sheet';
import { Input } from './text-field';
import { TONES } from './tones';

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  className?: string;
};

export function SearchField({ label, className, ...input }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fill } = TONES[use(InsideSheet) ? 'sunken' : 'raised'];
  return (
    <View className={twMerge('flex-row items-center gap-2 rounded-full pr-1 pl-4', fill, className)}>
      <Icon path={mdiMagnify} size={20} color="quiet" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={{ flex: 1, minHeight: 46 }}
        {...input}
      />
      {input.value !== '' && (
        <RoundButton
          icon={mdiClose}
          iconSize={18}
          tone="plain"
          color="quiet"
          label={t('common.clear')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}
