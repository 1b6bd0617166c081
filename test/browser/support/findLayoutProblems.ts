/**
 * Runs in the page, so it must not refer to anything outside itself. Checks the open dialog, or
 * else the current screen.
 */
export function findLayoutProblems({ minFontSize, insets }) {
  const TOLERANCE = 1.5;
  const MIN_TARGET_SIZE = 47.5;
  const TARGET_SELECTOR =
    'button, input, select, textarea, [role=radio], [role=checkbox], [role=slider], [role=tab], [data-testid=drag-handle]';
  const root = document.querySelector('[role=dialog]') ?? document.querySelector('main')!;
  const problems = new Set<string>();

  /** A tab that is not selected stays laid out behind the selected one. */
  function isVisible(element: Element) {
    return element.checkVisibility() && !element.closest('[aria-hidden=true]:has(h1)');
  }

  function isOverlapping(a, b) {
    const overlapX = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const overlapY = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    return Math.min(overlapX, overlapY) > 2 * TOLERANCE;
  }

  /** Toasts and the floating button cover content by design. */
  function getLayer(element: Element) {
    return element.closest('[data-testid=overlay]');
  }

  function getTextRects(node: Node, start: number, end: number) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function listTextNodes() {
    return [...root.querySelectorAll(':not(option, textarea)')]
      .filter(isVisible)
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
    const margins = [
      a.top - insets.top,
      innerWidth - insets.right - a.right,
      innerHeight - insets.bottom - a.bottom,
      a.left - insets.left,
    ];
    if (Math.min(...margins) < -TOLERANCE) {
      problems.add(`Text outside the safe area: ${a.label}`);
    }
    for (const b of wordRects.slice(index + 1)) {
      if (
        a.element !== b.element &&
        isOverlapping(a, b) &&
        getLayer(a.element) === getLayer(b.element)
      ) {
        problems.add(`Overlapping text: ${a.label} / ${b.label}`);
      }
    }
  });

  for (const target of [...root.querySelectorAll(TARGET_SELECTOR)].filter(isVisible)) {
    const box = target.getBoundingClientRect();
    const { width, height } = box;
    const coveredWord = wordRects.find(
      word =>
        isOverlapping(word, box) &&
        !target.contains(word.element) &&
        getLayer(target) === getLayer(word.element) &&
        target.contains(
          document.elementFromPoint(
            Math.max(word.left, box.left) + TOLERANCE,
            Math.max(word.top, box.top) + TOLERANCE,
          ),
        ),
    );
    if (coveredWord) {
      problems.add(`Text under a control: ${coveredWord.label}`);
    }
    // Seven days of 48 do not fit the width of a small phone.
    const isCalendarDay = target.closest('[data-testid=calendar]');
    if ((isCalendarDay ? height : Math.min(width, height)) < MIN_TARGET_SIZE) {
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
