import type { Device } from '@domaplan/records';
import { mdiLightbulbGroupOffOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHome } from '@/stores/hooks';

import { Button } from '../ui/button';
import { useTally } from './use-tally';

type LightsOffButtonProps = { devices: readonly Device[]; className?: string };

/** Switches off the lights that are on. It stays in place, disabled, when none is. */
export function LightsOffButton({ devices, className }: LightsOffButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { commands, states } = useHome();
  const isAnyLit = useTally(devices, ({ lit }) => lit.size > 0);
  const lights = devices.filter(({ kind, capabilities }) => kind === 'light' && capabilities.includes('on'));
  if (lights.length === 0) return null;

  function switchOff(): void {
    for (const { id } of lights) {
      const { status, values } = states.get(id);
      if (status === 'online' && values.on) void commands.send(id, 'on', false);
    }
  }

  return (
    <Button
      tone="sunken"
      className={className}
      size="small"
      icon={mdiLightbulbGroupOffOutline}
      label={t('devices.lightsOff')}
      disabled={!isAnyLit}
      onPress={switchOff}
    />
  );
}
