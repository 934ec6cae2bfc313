import type { Scheme } from './palette';
import { PLAN_COLORS } from './plan-colors';

const light = { ...PLAN_COLORS.light, guide: '#3B82F6', faulty: '#DC2626' };

export type EditorColors = typeof light;

export const EDITOR_COLORS: Record<Scheme, EditorColors> = {
  light,
  dark: { ...PLAN_COLORS.dark, guide: '#93C5FD', faulty: '#F87171' },
};
