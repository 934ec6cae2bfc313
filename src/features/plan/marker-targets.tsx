import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { ShownMarks } from '@/components/plan/plan-canvas';
import type { PlanCamera } from '@/components/plan/use-plan-camera';
import { MARKER_REACH } from '@/domain/plan/hit';

import type { Target } from './compute-targets';
import { type Selection, selectionOf } from './selection';
import { useRestingTargets } from './use-resting-targets';

type MarkerTargetsProps = { camera: PlanCamera; shown: ShownMarks; onSelect: (selection: Selection) => void };

const ACTIVATE = [{ name: 'activate' }];

const MarkerTarget = memo(function MarkerTarget({
  x,
  y,
  label,
  marker,
  camera,
  onSelect,
}: Omit<Target, 'key'> & Omit<MarkerTargetsProps, 'shown'>): ReactElement {
  const open = (): void => onSelect(selectionOf(marker));
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={open}
      onAccessibilityTap={open}
      onPress={open}
      onFocus={() => camera.reveal(marker)}
      style={[styles.target, { left: x - MARKER_REACH, top: y - MARKER_REACH }]}
    />
  );
});

/** An unseen button on each marker, for screen readers and keyboards. Touches go through to the canvas. */
export const MarkerTargets = memo(function MarkerTargets({
  camera,
  shown,
  onSelect,
}: MarkerTargetsProps): ReactElement {
  const { t } = useTranslation();
  const { targets, isMoving } = useRestingTargets(camera, shown);
  return (
    <View role="group" aria-label={t('plan.markers')} aria-busy={isMoving} testID="plan-markers" style={styles.layer}>
      {targets.map(({ key, ...target }) => (
        <MarkerTarget key={key} {...target} camera={camera} onSelect={onSelect} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  target: { position: 'absolute', width: 2 * MARKER_REACH, height: 2 * MARKER_REACH, borderRadius: MARKER_REACH },
});
