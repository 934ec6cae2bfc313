export const WIDGET_SIZES = ['medium', 'large'] as const;
export type WidgetSize = (typeof WIDGET_SIZES)[number];

export const WIDGET_ROWS: Record<WidgetSize, number> = { medium: 2, large: 5 };
export const MAX_WIDGET_ITEMS = 2 * WIDGET_ROWS.large;

type Item = { control: string };

const isSwitch = ({ control }: Item): boolean => control === 'on' || control === 'heat';

function pairUp<T>(items: readonly T[], mayShare: (item: T) => boolean): T[][] {
  const rows: T[][] = [];
  for (const item of items) {
    const last = rows.at(-1);
    if (last?.length === 1 && [...last, item].every(mayShare)) last.push(item);
    else rows.push([item]);
  }
  return rows;
}

/**
 * The rows of a widget, in the owner's order. An item alone in its row shows all its buttons, and two that share one
 * take a single press each. The medium widget gives up buttons to show more items; the large one never does.
 */
export function layOutWidget<T extends Item>(items: readonly T[], size: WidgetSize): T[][] {
  const roomy = pairUp(items, isSwitch);
  const isCrowded = size === 'medium' && roomy.length > WIDGET_ROWS.medium;
  return (isCrowded ? pairUp(items, () => true) : roomy).slice(0, WIDGET_ROWS[size]);
}

/** As many as the car allows. Neither kind takes more than half of the places from the other. */
export function fillCarGrid<T>(favorites: readonly T[], scenarios: readonly T[], places: number): T[] {
  const keptForScenarios = Math.min(scenarios.length, Math.floor(places / 2));
  return [...favorites.slice(0, places - keptForScenarios), ...scenarios].slice(0, places);
}
