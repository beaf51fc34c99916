const TOLERANCE_PX = 1.5;
/** A longer word, such as an address, may have to break. */
const MAX_UNBROKEN_WORD_LENGTH = 7;

/** Runs in the page. Measures each text node of `elements`, outside SVG. */
export function measureTexts(elements) {
  function getLineRects(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    // A line's box includes the font's empty space above and below the glyphs.
    return [...range.getClientRects()]
      .filter(rect => rect.width > 0)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height * 0.2,
        bottom: bottom - height * 0.2,
      }));
  }

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  /** Intersects the boxes that clip or frame the text, up to the scroller of each axis. */
  function getBounds(element) {
    const bounds = { left: -1e9, top: -1e9, right: 1e9, bottom: 1e9 };
    let [isScrolledX, isScrolledY, hasFrame] = [false, false, false];
    for (const ancestor of listAncestors(element)) {
      const style = getComputedStyle(ancestor);
      isScrolledX ||= /auto|scroll/.test(style.overflowX);
      isScrolledY ||= /auto|scroll/.test(style.overflowY);
      const isFrame =
        !hasFrame &&
        (style.backgroundColor !== 'rgba(0, 0, 0, 0)' ||
          ancestor.role === 'button');
      hasFrame ||= isFrame;
      if (!isFrame && style.overflow === 'visible') continue;
      const rect = ancestor.getBoundingClientRect();
      if (!isScrolledX) {
        bounds.left = Math.max(bounds.left, rect.left);
        bounds.right = Math.min(bounds.right, rect.right);
      }
      if (!isScrolledY) {
        bounds.top = Math.max(bounds.top, rect.top);
        bounds.bottom = Math.min(bounds.bottom, rect.bottom);
      }
    }
    return bounds;
  }

  /** Leaves out the lines that are scrolled beyond the edge of their list. */
  function listVisibleLines(node) {
    const viewport = listAncestors(node.parentElement)
      .find(item => /auto|scroll/.test(getComputedStyle(item).overflowY))
      ?.getBoundingClientRect();
    return getLineRects(node).filter(
      line =>
        !viewport || (line.bottom > viewport.top && line.top < viewport.bottom),
    );
  }

  function listBrokenWords(node) {
    return [...node.data.matchAll(/[가-힣]+/g)]
      .filter(({ 0: word, index }) => {
        const rects = getLineRects(node, index, index + word.length);
        return rects.length > 1 && rects.at(-1).top > rects[0].bottom;
      })
      .map(([word]) => word);
  }

  return elements
    .filter(element => !element.closest('svg, textarea, select'))
    .flatMap(element =>
      [...element.childNodes]
        .filter(node => node.nodeType === Node.TEXT_NODE && node.data.trim())
        .map(node => ({
          text: node.data.trim().slice(0, 40),
          lines: getLineRects(node),
          visibleLines: listVisibleLines(node),
          bounds: getBounds(element),
          brokenWords: listBrokenWords(node),
          color: getComputedStyle(element).color,
          opacity: listAncestors(element).reduce(
            (product, item) => product * getComputedStyle(item).opacity,
            1,
          ),
          isDisabled:
            element.closest('[aria-disabled=true], :disabled') !== null,
        })),
    );
}

function isInside(rect, bounds) {
  return (
    rect.left >= bounds.left - TOLERANCE_PX &&
    rect.right <= bounds.right + TOLERANCE_PX &&
    rect.top >= bounds.top - TOLERANCE_PX &&
    rect.bottom <= bounds.bottom + TOLERANCE_PX
  );
}

function isIntersecting(first, second) {
  const width =
    Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height =
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > TOLERANCE_PX && height > TOLERANCE_PX;
}

export function findTextProblems({ text, lines, bounds, brokenWords }) {
  const problems = brokenWords
    .filter(word => word.length <= MAX_UNBROKEN_WORD_LENGTH)
    .map(word => `word broken across lines: ${word}`);
  if (!lines.every(line => isInside(line, bounds))) {
    problems.push(`text clipped or overflowing: ${text}`);
  }
  return problems;
}

export function findOverlapProblems(texts) {
  return texts.flatMap((first, index) =>
    texts
      .slice(index + 1)
      .filter(second =>
        first.visibleLines.some(line =>
          second.visibleLines.some(otherLine =>
            isIntersecting(line, otherLine),
          ),
        ),
      )
      .map(second => `texts overlap: ${first.text} / ${second.text}`),
  );
}
