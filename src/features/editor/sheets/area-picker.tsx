import { mdiFormatListBulleted } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { RoundButton } from '@/components/ui/round-button';
import type { Tone } from '@/components/ui/tones';
import type { Area } from '@/domain/plan/scene';
import type { HomeView } from '@/domain/records/home-view';

type AreaPickerProps = { view: HomeView; value?: Area | null; tone?: Tone; onPick: (area: Area) => void };

/** Reaches a room or zone by its name, for those who cannot point at the plan. */
export function AreaPicker({ view, value, tone, onPick }: AreaPickerProps): ReactElement | null {
  const { t } = useTranslation();
  const [isListing, setListing] = useState(false);
  if (view.areaById.size === 0) return null;
  const options = (isListing ? [...view.areaById.values()] : []).map((area) => ({
    value: area.id,
    label: area.name,
    detail: 'floorId' in area ? view.floors.find(({ id }) => id === area.floorId)?.name : t('editor.shapes.zone'),
  }));
  return (
    <>
      <RoundButton
        icon={mdiFormatListBulleted}
        tone={tone}
        label={t('editor.chooseArea')}
        onPress={() => setListing(true)}
      />
      <ChoiceSheet
        visible={isListing}
        title={t('editor.chooseArea')}
        options={options.sort((a, b) => a.label.localeCompare(b.label))}
        value={value?.id}
        onClose={() => setListing(false)}
        onChoose={(id) => {
          const area = view.areaById.get(id);
          if (area) onPick(area);
        }}
      />
    </>
  );
}
