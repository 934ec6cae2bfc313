import AxeBuilder from '@axe-core/playwright';

/** Runs in the page. Looks at the top sheet when one is open, else at the screen. */
function textProblems() {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const problems = [];
  const lines = [];
  const ancestors = (element) => (element ? [element, ...ancestors(element.parentElement)] : []);
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const rectsOf = (node, from = 0, to = node.length) => {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const words = node.data.trim();
    const element = node.parentElement;
    const isHidden =
      element.closest('[aria-hidden=true], [inert]') ||
      !element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!words || isHidden) continue;

    if (/^[a-z]+(\.[a-z]\w+)+$|{{|\bundefined\b|\bNaN\b|\[object/.test(words) && !/\.(local|js)$/.test(words))
      problems.push(`raw: ${words}`);
    const box = ancestors(element).find((each) => getComputedStyle(each).display !== 'inline');
    const isCut = box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight + 8;
    const slides = ancestors(element).some((each) => scrolls(each, 'X'));
    const isOffScreen = !slides && rectsOf(node).some(({ left, right }) => left < -1 || right > innerWidth + 1);
    if ((isCut && getComputedStyle(box).overflow !== 'visible') || isOffScreen) problems.push(`clipped: ${words}`);
    for (const { 0: word, index } of node.data.matchAll(/\p{L}+/gu)) {
      const tops = rectsOf(node, index, index + word.length).map(({ top }) => top);
      if (new Set(tops).size > 1 && node.data[index - 1] !== '\u00ad') problems.push(`broken word: ${word}`);
    }
    // Bars float over what scrolls, so only text that moves together can be said to overlap.
    const layer = ancestors(element).find((each) => scrolls(each, 'X') || scrolls(each, 'Y') || each.role === 'status');
    lines.push(...rectsOf(node).map((rect) => ({ rect, box, layer, words })));
  }

  lines.forEach((a, at) => {
    for (const b of lines.slice(at + 1)) {
      const across = Math.min(a.rect.right, b.rect.right) - Math.max(a.rect.left, b.rect.left);
      const down = Math.min(a.rect.bottom, b.rect.bottom) - Math.max(a.rect.top, b.rect.top);
      const leading = (a.rect.height + b.rect.height) / 8;
      if (a.box !== b.box && a.layer === b.layer && across > 1 && down > leading)
        problems.push(`overlap: ${a.words} / ${b.words}`);
    }
  });
  return problems;
}

/** Clipped, overlapping or untranslated text, and axe's serious findings, on what is showing. */
export async function audit(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 140)} ${failureSummary.split('\n')[1]}`,
      ),
    );
  return [...new Set([...(await page.evaluate(textProblems)), ...findings])];
}
