/**
 * Runs in the page, so it must not refer to anything outside itself. Checks the open dialog, or
 * else the current screen.
 */
export function findLayoutProblems(minFontSize: number) {
  const TOLERANCE = 1.5;
  const MIN_TARGET_SIZE = 47.5;
  const TARGET_SELECTOR =
    'button, input, select, textarea, [role=radio], [role=checkbox], [role=slider], [data-testid=drag-handle]';
  const root = document.querySelector('[role=dialog]') ?? document.querySelector('main')!;
  const problems = new Set<string>();

  function getTextRects(node: Node, start: number, end: number) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function listTextNodes() {
    return [...root.querySelectorAll(':not(option, textarea)')]
      .filter(element => element.checkVisibility())
      .flatMap(element => [...element.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE && node.textContent!.trim());
  }

  /** Returns the visible part of `rect`. Only scrolling and an ellipsis may hide the rest. */
  function clipToAncestors(element: Element, rect: DOMRect, label: string) {
    let { left, right, top, bottom } = rect;
    let isScrollable = false;
    for (let parent: Element | null = element; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (style.overflowX === 'visible') {
        continue;
      }
      const box = parent.getBoundingClientRect();
      isScrollable ||= style.overflowY === 'auto';
      const overflowX = Math.max(box.left - left, right - box.right);
      const overflowY = isScrollable ? 0 : Math.max(box.top - top, bottom - box.bottom);
      if (style.textOverflow !== 'ellipsis' && Math.max(overflowX, overflowY) > TOLERANCE) {
        problems.add(`Clipped text: ${label}`);
      }
      [left, right] = [Math.max(left, box.left), Math.min(right, box.right)];
      [top, bottom] = [Math.max(top, box.top), Math.min(bottom, box.bottom)];
      if (right <= left || bottom <= top) {
        return [];
      }
    }
    return [{ element, label, left, right, top, bottom }];
  }

  function checkTextNode(node: Node) {
    const element = node.parentElement!;
    const label = node.textContent!.slice(0, 40);
    const { fontSize, fontFamily } = getComputedStyle(element);
    if (parseFloat(fontSize) < minFontSize && !fontFamily.includes('Icons')) {
      problems.add(`Text at ${fontSize}: ${label}`);
    }
    const words = [...node.textContent!.slice(0, 400).matchAll(/[^\s/-]+/g)];
    return words.flatMap(({ 0: word, index }) => {
      const rects = getTextRects(node, index, index + word.length);
      const visibleRects = rects.flatMap(rect => clipToAncestors(element, rect, label));
      const lineCount = new Set(visibleRects.map(rect => Math.round(rect.top))).size;
      // The longest test content has runs of W that no line can hold.
      if (lineCount > 1 && !word.includes('WW')) {
        problems.add(`Word broken across lines: ${word}`);
      }
      return visibleRects;
    });
  }

  const textNodes = listTextNodes();
  const wordRects = textNodes.flatMap(checkTextNode);
  wordRects.forEach((a, index) => {
    for (const b of wordRects.slice(index + 1)) {
      const overlapX = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const overlapY = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (a.element !== b.element && Math.min(overlapX, overlapY) > 2 * TOLERANCE) {
        problems.add(`Overlapping text: ${a.label} / ${b.label}`);
      }
    }
  });

  for (const target of root.querySelectorAll(TARGET_SELECTOR)) {
    const { width, height } = target.getBoundingClientRect();
    if (target.checkVisibility() && Math.min(width, height) < MIN_TARGET_SIZE) {
      problems.add(`Target of ${width} x ${height}: ${target.ariaLabel}`);
    }
    const visibleText = textNodes.find(
      node => target.contains(node) && !node.parentElement!.closest('[aria-hidden=true]'),
    )?.textContent;
    if (visibleText && target.ariaLabel && !target.ariaLabel.startsWith(visibleText)) {
      problems.add(`Name does not begin with the visible text: ${target.ariaLabel}`);
    }
  }
  return [...problems];
}
