export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Runs in the page. Lists the words and controls that no scrolling can bring fully into the safe area. */
export function findLayoutFaults({ insets, wholeWords }: { insets: Insets; wholeWords: boolean }) {
  const SLACK = 1.5;
  const faults = new Set<string>();
  const safe = { ...insets, right: innerWidth - insets.right, bottom: innerHeight - insets.bottom };
  const axes = [
    { start: 'left', end: 'right', overflow: 'overflowX' },
    { start: 'top', end: 'bottom', overflow: 'overflowY' },
  ] as const;

  function checkReach(element: Element, name: string) {
    for (const { start, end, overflow } of axes) {
      let box = element.getBoundingClientRect();
      const leaves = (frame) => box[start] < frame[start] - SLACK || box[end] > frame[end] + SLACK;
      for (let parent = element.parentElement!; parent !== document.body; parent = parent.parentElement!) {
        const frame = parent.getBoundingClientRect();
        const rule = getComputedStyle(parent)[overflow];
        if (rule === 'hidden' && leaves(frame)) faults.add(`cropped (${overflow}): ${name}`);
        if (rule !== 'auto' && rule !== 'scroll') continue;
        if (frame[end] - frame[start] < 44) faults.add(`no room to scroll to: ${name}`);
        box = frame;
      }
      if (leaves(safe)) faults.add(`outside the safe area (${overflow}): ${name}`);
    }
  }

  function checkWords(text: Node) {
    const range = document.createRange();
    for (const { 0: word, index } of text.textContent!.matchAll(
      /(?<![@.\p{L}])[\p{Script=Latin}\p{Script=Cyrillic}]{4,}(?![@.]\S)/gu,
    )) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (lines.size > 1) faults.add(`broken over two lines: ${word}`);
    }
  }

  // Sheets and dialogs are drawn outside the app's root.
  const shown = ':is(#root, [aria-modal]) *:not([aria-hidden="true"], [aria-hidden="true"] *)';
  for (const element of document.querySelectorAll(shown)) {
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    const texts = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
    const isControl = element.matches('button, input, textarea, [role="radio"], [role="tab"]');
    const isInline = getComputedStyle(element).display === 'inline';
    if ((texts.length === 0 && !isControl) || element.getBoundingClientRect().height <= 1) continue;
    if (!isInline) checkReach(element, (element.ariaLabel ?? element.textContent!).slice(0, 40));
    if (element.matches('[role="tab"] > *') && element.scrollWidth > element.clientWidth)
      faults.add(`shortened tab: ${element.textContent}`);
    if (wholeWords) texts.forEach(checkWords);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.add('the page scrolls sideways');
  return [...faults];
}
