/** Reads `5,10`, `5.1` and ` 5.10 m` alike. Null when the text is not one number. */
export function parseDecimal(typed: string, unit = ''): number | null {
  const text = typed.trim().toLowerCase().replace('−', '-');
  const digits = unit && text.endsWith(unit.toLowerCase()) ? text.slice(0, -unit.length).trim() : text;
  return /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/.test(digits) ? Number(digits.replace(',', '.')) : null;
}

const LIGATURES: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae', '’': "'" };

/** Text without case and accents, as searches compare it. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[ßœæ’]/g, (character) => LIGATURES[character] ?? '');
}

/** A test that passes for text holding every word of the query, in any order. */
export function searchFor(query: string): (text: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const folded = foldText(text);
    return words.every((word) => folded.includes(word));
  };
}
