import type { Point } from '@domaplan/records';
import { mdiRotateRight } from '@mdi/js';
import { dequal } from 'dequal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RoundButton } from '@/components/ui/round-button';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { Shape } from '@/domain/editor/shapes';
import { type Extent, extentOf, formOf, resized, startingOutline, turned } from '@/domain/editor/starting-shapes';

import type { Board } from '../board/use-board';
import { Hint } from '../parts/hint-card';
import { hintFor } from '../parts/hints';
import { MetresField } from '../parts/metres-field';
import { ShapeActions } from '../parts/shape-actions';
import type { Studio } from '../studio';
import { lengthText, readLength, sizeOf } from '../words';

const CHOICES = ['rectangle', 'ell', 'drawn'] as const;
const SIDES = ['width', 'depth'] as const;
const SHORTEST_SIDE = 2;

type OutlinePanelProps = {
  studio: Studio;
  board: Board;
  outline: Shape;
  onReshaped: () => void;
  onDone: () => void;
};

/** A starting shape with typed sizes, or one's own corners. */
export function OutlinePanel({ studio, board, outline, onReshaped, onDone }: OutlinePanelProps): ReactElement {
  const { t } = useTranslation();
  const { kind, id, points } = outline;
  const extent = extentOf(points);
  const choice: (typeof CHOICES)[number] = (board.state.tool !== kind && formOf(points)) || 'drawn';
  // What was typed holds until the outline changes in another way.
  const [typing, setTyping] = useState<{ points: readonly Point[]; texts: Partial<Record<keyof Extent, string>> }>();
  const [showsErrors, setShowsErrors] = useState(false);
  const texts = choice !== 'drawn' && dequal(typing?.points, points) ? typing?.texts : undefined;
  const error = Object.values(texts ?? {})
    .map((text) => readLength(text, SHORTEST_SIDE).error)
    .find(Boolean);
  const visibleError = showsErrors ? error : undefined;
  useAnnouncement(visibleError);

  function reshape(next: Point[]): readonly Point[] {
    studio.pickTool('reshape', { kind, id });
    if (!studio.replace({ kind, id, points: next })) return points;
    onReshaped();
    return next;
  }
  function type(side: keyof Extent, text: string): void {
    const typed = readLength(text, SHORTEST_SIDE);
    const next = typed.error ? points : reshape(resized(points, { ...extent, [side]: typed.length }));
    setTyping({ points: next, texts: { ...texts, [side]: text } });
    setShowsErrors(false);
  }
  function proceed(): void {
    setShowsErrors(true);
    if (error || !studio.finish()) return;
    Keyboard.dismiss();
    onDone();
  }

  const hint = <Hint hint={hintFor(board)} fault={board.state.fault} />;
  return (
    <>
      <Segmented
        label={t('editor.setup.shape')}
        options={CHOICES.map((value) => ({ value, label: t(`editor.setup.forms.${value}`) }))}
        value={choice}
        onChange={(form) => (form === 'drawn' ? studio.pickTool(kind) : reshape(startingOutline(form, extent, points)))}
      />
      <View className="min-h-[106px] justify-center gap-2">
        {choice === 'drawn' ? (
          <View className="flex-row items-center gap-2 px-1">
            <View className="flex-1">
              {board.subject && <Text variant="figure">{sizeOf(kind, board.subject.points)}</Text>}
              {hint}
            </View>
            <ShapeActions studio={studio} board={board} />
          </View>
        ) : (
          <>
            <View className="flex-row items-center gap-2">
              {SIDES.map((side) => (
                <MetresField
                  key={side}
                  label={t(`editor.setup.${side}`)}
                  value={texts?.[side] ?? lengthText(extent[side])}
                  onChangeText={(text) => type(side, text)}
                  onBlur={() => setShowsErrors(true)}
                  className="flex-1"
                />
              ))}
              {choice === 'ell' && (
                <RoundButton
                  icon={mdiRotateRight}
                  label={t('editor.setup.turn')}
                  onPress={() => reshape(turned(points))}
                />
              )}
            </View>
            <View className="min-h-9 justify-center px-1">
              {visibleError ? (
                <Text role="alert" variant="caption" className="text-danger">
                  {visibleError}
                </Text>
              ) : (
                hint
              )}
            </View>
          </>
        )}
      </View>
      <Button label={t('common.continue')} onPress={proceed} />
    </>
  );
}
