import { mdiChevronRight } from '@mdi/js';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { ColorRole } from '@/lib/theme/palette';

import { Card } from './card';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { SwitchTrack } from './switch';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type RowProps = Pick<TouchableProps, 'label' | 'disabled' | 'role' | 'aria-checked' | 'className'> & {
  icon?: string;
  /** `danger` also turns the label red. */
  tint?: ColorRole;
  detail?: string;
  value?: string;
  /** In place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function Row({
  label,
  icon,
  tint,
  detail,
  value,
  trailing,
  onPress,
  className,
  ...props
}: RowProps): ReactElement {
  const frame = twMerge('min-h-16 flex-row items-center gap-3 px-4 py-2.5', className);
  const content = (
    <>
      {icon !== undefined && <IconTile icon={icon} tint={tint} />}
      <View className="flex-1">
        <Text className={twMerge('font-medium', tint === 'danger' && 'text-danger')}>{label}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
      {value !== undefined && (
        <Text variant="caption" numberOfLines={2} className="max-w-[45%] text-right text-[14px] leading-[18px]">
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon path={mdiChevronRight} color="quiet" />)}
    </>
  );
  if (!onPress) return <View className={frame}>{content}</View>;
  return (
    <Touchable label={[label, value, detail].filter(Boolean).join(', ')} onPress={onPress} className={frame} {...props}>
      {content}
    </Touchable>
  );
}

type SwitchRowProps = Omit<RowProps, 'onPress' | 'trailing'> & { on: boolean; onChange: (on: boolean) => void };

export function SwitchRow({ on, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <Row {...props} role="switch" aria-checked={on} onPress={() => onChange(!on)} trailing={<SwitchTrack on={on} />} />
  );
}

type RowGroupProps = { title?: string; note?: string; children: ReactNode };

export function RowGroup({ title, note, children }: RowGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="overline" className="px-1 text-quiet-on-sky">
          {title}
        </Text>
      )}
      <Card className="overflow-hidden p-0">
        {Children.toArray(children).map((row, at) => (
          <Fragment key={isValidElement(row) ? row.key : at}>
            {at > 0 && <View className="ml-4 h-px bg-hairline" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {note !== undefined && (
        <Text variant="caption" className="px-1">
          {note}
        </Text>
      )}
    </View>
  );
}
