import { mdiChevronDown, mdiClose } from '@mdi/js';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useShownFloor } from '@/components/plan/use-shown-floor';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { RoundButton } from '@/components/ui/round-button';
import { Sky } from '@/components/ui/sky';
import { isGardenTool } from '@/domain/editor/editor';
import type { ShapeRef } from '@/domain/editor/shapes';
import type { ToolName } from '@/domain/editor/state';
import { GAP, GUTTER } from '@/lib/layout';
import type { ScreenProps } from '@/lib/navigation';
import { useHome } from '@/stores/hooks';

import { DrawingBoard } from './board/drawing-board';
import { useBoard } from './board/use-board';
import { useFraming } from './board/use-framing';
import { Dock, HistoryButtons, ViewButtons } from './parts/dock';
import { ToolBar } from './parts/tool-bar';
import { ToolCard } from './parts/tool-card';
import { AreaSheet } from './sheets/area-sheet';
import { FloorsSheet } from './sheets/floors-sheet';
import { useStudio } from './studio';

/** Every finished edit is saved at once, so leaving by any way loses nothing. */
export function EditorScreen({ navigation, route: { params } }: ScreenProps<'Editor'>): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const { records, storage, newId } = useHome();
  const [shownFloor, rememberFloor] = useShownFloor();
  const start = { floorId: params?.floorId ?? shownFloor?.id ?? '', tool: params?.tool ?? ('select' as const) };
  const studio = useStudio({ records, storage, newId, restingTool: 'select', start });
  const board = useBoard(studio);
  const { floorId, tool, isNaming } = board.state;
  const { camera, toggle, suggest } = useFraming(board.scene, isGardenTool(tool) ? 'property' : 'house');
  const [surface, setSurface] = useState<View | null>(null);
  const [sheet, setSheet] = useState<'floors' | 'rename' | null>(null);
  useEffect(() => rememberFloor(floorId), [rememberFloor, floorId]);

  function pickTool(picked: ToolName, selected?: ShapeRef): void {
    studio.pickTool(picked, selected);
    if (isGardenTool(selected?.kind ?? picked)) suggest('property');
    else if (picked === 'room' || selected) suggest('house');
  }
  function closeSheet(): void {
    setSheet(null);
    studio.stopNaming();
  }

  return (
    <View className="flex-1">
      <Sky />
      <View
        className="flex-row items-center gap-2 pb-1"
        style={{ paddingTop: top + GAP, paddingLeft: left + GUTTER, paddingRight: right + GUTTER }}
      >
        <RoundButton icon={mdiClose} label={t('common.close')} onPress={navigation.goBack} />
        <Chip
          tone="raised"
          trailingIcon={mdiChevronDown}
          label={board.view.floors.find(({ id }) => id === floorId)?.name ?? t('editor.floors.title')}
          onPress={() => setSheet('floors')}
          className="shrink gap-0.5 pr-2 pl-3.5"
        />
        <Button
          size="small"
          label={t('common.save')}
          onPress={() => studio.finish() && navigation.goBack()}
          className="ml-auto min-w-[72px]"
        />
      </View>
      <DrawingBoard ref={setSurface} studio={studio} board={board} camera={camera} />
      <Dock>
        <ViewButtons onFit={toggle}>
          <HistoryButtons studio={studio} />
        </ViewButtons>
        <ToolCard studio={studio} board={board} camera={camera} surface={surface} onRename={() => setSheet('rename')} />
        <ToolBar value={tool} onChange={pickTool} />
      </Dock>
      <AreaSheet
        studio={studio}
        shape={isNaming || sheet === 'rename' ? board.subject : undefined}
        onClose={closeSheet}
      />
      <FloorsSheet
        studio={studio}
        board={board}
        visible={sheet === 'floors'}
        onReshape={(outline) => pickTool('select', outline)}
        onClose={closeSheet}
      />
    </View>
  );
}
