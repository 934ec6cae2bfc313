import {
  mdiCursorDefaultOutline,
  mdiFence,
  mdiGrass,
  mdiLightbulbOutline,
  mdiTreeOutline,
  mdiVectorSquare,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ToolName } from '@/domain/editor/state';
import { TAB_BAR_HEIGHT } from '@/lib/layout';

const TOOLS = [
  ['select', mdiCursorDefaultOutline],
  ['room', mdiVectorSquare],
  ['zone', mdiGrass],
  ['tree', mdiTreeOutline],
  ['fence', mdiFence],
  ['device', mdiLightbulbOutline],
] as const;

export function ToolBar({ value, onChange }: { value: ToolName; onChange: (tool: ToolName) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('editor.tools')}
      className="flex-row rounded-full border border-hairline bg-raised p-1 shadow-float"
      style={{ height: TAB_BAR_HEIGHT }}
    >
      {TOOLS.map(([tool, icon]) => {
        const label = t(tool === 'select' ? 'editor.select' : `editor.shapes.${tool}`);
        const selected = tool === value;
        return (
          <Touchable
            key={tool}
            role="radio"
            aria-checked={selected}
            label={label}
            onPress={() => onChange(tool)}
            className={twMerge(
              'min-w-11 grow items-center justify-center gap-0.5 rounded-full px-1.5 pb-1',
              selected && 'bg-ink',
            )}
          >
            <Icon path={icon} color={selected ? 'onInk' : 'ink'} />
            <Text
              variant="tiny"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              className={selected ? 'text-on-ink' : undefined}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
