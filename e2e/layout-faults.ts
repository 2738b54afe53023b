// These run inside the page, so each must stand alone.

/** Doubles the size of every text, as a phone's setting does, until the result is called. */
export function doubleText(): () => void {
  let undo: (() => void)[] = [];
  const restore = () => undo.forEach((step) => step());
  function double() {
    restore();
    const texts = document.querySelectorAll<HTMLElement>(
      '[dir=auto], span, input, textarea, select',
    );
    const sizes = [...texts].map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { text, fontSize, lineHeight };
    });
    undo = sizes.map(({ text, ...size }) => {
      // Tab labels stop at 1.2 times on a phone, as the system's own stop growing.
      const scale = text.closest('[role=tab]') ? 1.2 : 2;
      const { fontSize, lineHeight } = text.style;
      for (const [name, value] of Object.entries(size)) {
        if (value.endsWith('px'))
          Object.assign(text.style, { [name]: `${parseFloat(value) * scale}px` });
      }
      return () => Object.assign(text.style, { fontSize, lineHeight });
    });
  }
  double();
  // The app lays itself out afresh for large text, and what it adds must be doubled too.
  const additions = new MutationObserver(double);
  additions.observe(document.body, { childList: true, subtree: true });
  return () => {
    additions.disconnect();
    restore();
  };
}

/** Text that is cut off, squeezed or overlapping, and anything but a shelf that scrolls sideways. */
export function layoutFaults(): string[] {
  const LONGEST_UNBROKEN_WORD = 9;
  const LEAST_SCROLLING_SHARE = 0.35;
  const faults = new Set<string>();
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const shown = [...root.querySelectorAll('*')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );
  const scrolls = (element: Element, way: 'overflowX' | 'overflowY') =>
    /auto|scroll/.test(getComputedStyle(element)[way]) && !element.matches('textarea');
  const ancestorsOf = (element: Element | null): Element[] =>
    element ? [element, ...ancestorsOf(element.parentElement)] : [];
  const linesOf = (node: Node, { 0: word, index }: RegExpExecArray) => {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };

  for (const element of [document.documentElement, ...shown]) {
    if (element !== document.documentElement && !scrolls(element, 'overflowY')) continue;
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
    if (scrollWidth > clientWidth + 1) faults.add('The screen is wider than the window');
    if (scrollHeight > clientHeight && clientHeight < innerHeight * LEAST_SCROLLING_SHARE)
      faults.add(`Only ${clientHeight} pt is left to scroll in`);
  }

  const placed: { words: string; layer?: Element; element: Element; line: DOMRect }[] = [];
  for (const element of shown) {
    for (const node of element.childNodes) {
      const words = node.textContent!.trim().slice(0, 40);
      if (node.nodeType !== Node.TEXT_NODE || !words || element.matches('textarea')) continue;
      const ancestors = ancestorsOf(element);
      const layer = ancestors.find((one) => scrolls(one, 'overflowX') || scrolls(one, 'overflowY'));
      const isOnShelf = layer && scrolls(layer, 'overflowX');
      const control = element.closest('button, [role=checkbox], [role=radio], [role=link]');
      const isShortened =
        getComputedStyle(element).overflowX !== 'visible' &&
        (element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight * 1.2);
      // A preview may be shortened where a tap opens the whole.
      if (isShortened && !control) faults.add(`Cut short: “${words}”`);
      if (isShortened) continue;

      const boxes = [...node.textContent!.matchAll(/\S+/g)].flatMap((word) => linesOf(node, word));
      const frame = (control ?? element.parentElement!).getBoundingClientRect();
      for (const { x, y, width, height } of boxes) {
        // A font's box is taller than its letters.
        const line = new DOMRect(x + 1, y + height / 4, width - 2, height / 2);
        if (!isOnShelf && (line.left < 0 || line.right > innerWidth))
          faults.add(`Off the screen: “${words}”`);
        if (line.left < frame.left || line.right > frame.right || line.bottom > frame.bottom)
          faults.add(`Outside its box: “${words}”`);
        placed.push({ words, layer, element, line });
      }
      for (const word of node.textContent!.matchAll(/\p{L}+/gu)) {
        if (word[0].length <= LONGEST_UNBROKEN_WORD && linesOf(node, word).length > 1)
          faults.add(`Broken across lines: “${word[0]}” in “${words}”`);
      }
    }
  }

  placed.forEach(({ words, layer, element, line: a }, place) => {
    const under = placed.find(
      ({ line: b, ...other }, otherPlace) =>
        otherPlace > place &&
        other.layer === layer &&
        other.element !== element &&
        Math.min(a.right, b.right) > Math.max(a.left, b.left) &&
        Math.min(a.bottom, b.bottom) > Math.max(a.top, b.top),
    );
    if (under) faults.add(`“${words}” overlaps “${under.words}”`);
  });
  return [...faults];
}
