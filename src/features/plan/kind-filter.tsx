import { DEVICE_KINDS } from '@domaplan/records';
import { mdiFilterVariant, mdiViewGridOutline } from '@mdi/js';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { kindOf, kindPluralName } from '@/components/devices/kinds';
import { Chip } from '@/components/ui/chip';
import { RoundButton } from '@/components/ui/round-button';
import { Sheet } from '@/components/ui/sheet';
import { useHomeView } from '@/stores/hooks';

type KindFilterProps = { value: string | undefined; onChange: (kind: string | undefined) => void };

/** While a filter is on, the button is ink and wears that kind's glyph. */
export function KindFilter({ value, onChange }: KindFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const devices = useHomeView((view) => view.devices);
  const kinds = useMemo(() => {
    const placed = new Set(devices.filter(({ position }) => position).map(({ kind }) => kind));
    return DEVICE_KINDS.filter((kind) => placed.has(kind));
  }, [devices]);
  if (kinds.length < 2 && value === undefined) return null;

  const title = t('plan.filter.title');
  return (
    <>
      <RoundButton
        icon={value === undefined ? mdiFilterVariant : kindOf({ kind: value }).icon}
        tone={value === undefined ? 'raised' : 'ink'}
        label={value === undefined ? title : `${title}, ${kindPluralName(value)}`}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
          {[undefined, ...kinds].map((kind) => (
            <Chip
              key={kind ?? 'all'}
              label={kind === undefined ? t('plan.filter.all') : kindPluralName(kind)}
              icon={kind === undefined ? mdiViewGridOutline : kindOf({ kind }).icon}
              selected={kind === value}
              onPress={() => {
                setOpen(false);
                onChange(kind);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
