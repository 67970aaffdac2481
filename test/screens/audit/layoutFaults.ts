/** Runs in the page, so it can refer to nothing outside its own body. */
export function findLayoutFaults() {
  const MIN_TARGET_SIZE = 48;
  const TOLERANCE = 1;
  const TARGET_SELECTOR =
    'a, button, input, textarea, [role=button], [role=switch], [role=radio], [role=checkbox]';
  const root =
    document.querySelector('[aria-modal=true], dialog[open]') ??
    document.querySelector('#app');

  const isVisible = element =>
    element.checkVisibility({opacityProperty: true, visibilityProperty: true});
  const listVisible = selector =>
    [...root.querySelectorAll(selector)].filter(isVisible);
  const listAncestors = element =>
    element ? [element, ...listAncestors(element.parentElement)] : [];
  const isScrollable = element =>
    /auto|scroll/.test(getComputedStyle(element).overflowY);

  /** A line box is taller than its glyphs, so each box is cut to the font size. */
  function listWords(node) {
    const ancestors = listAncestors(node.parentElement);
    const scroller = ancestors.find(isScrollable);
    const fontSize = parseFloat(getComputedStyle(ancestors[0]).fontSize);
    return [...node.data.matchAll(/[^ \n–-]+/g)].map(({0: text, index}) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const boxes = [...range.getClientRects()].map(
        ({x, y, width, height}) =>
          new DOMRect(x, y + (height - fontSize) / 2, width, fontSize),
      );
      return {text, boxes, ancestors, scroller};
    });
  }

  function isOutsideCircle({left, right, y, height}, bounds) {
    const radius = bounds.width / 2;
    const offsetY = Math.abs(y + height / 2 - bounds.y - radius) + height / 4;
    return [left, right].some(
      x => Math.hypot(x - bounds.x - radius, offsetY) > radius,
    );
  }

  function isOutside(box, element) {
    const bounds = element.getBoundingClientRect();
    const {display, overflowY, borderRadius} = getComputedStyle(element);
    const excessX = Math.max(bounds.left - box.left, box.right - bounds.right);
    const excessY = Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
    const isCircle = parseFloat(borderRadius) >= bounds.width / 2 - TOLERANCE;
    return (
      display !== 'contents' &&
      (excessX > TOLERANCE ||
        (/hidden|clip/.test(overflowY) &&
          (excessY > TOLERANCE || (isCircle && isOutsideCircle(box, bounds)))))
    );
  }

  /** Scrolling reveals what the ancestors of a scroll container hide. */
  function isClipped({boxes, ancestors, scroller}) {
    return ancestors
      .slice(0, ancestors.indexOf(scroller ?? root) + 1)
      .some(element => boxes.some(box => isOutside(box, element)));
  }

  /** An e-mail address can be longer than any line. */
  function isBroken({text, boxes}) {
    return (
      !text.includes('@') &&
      boxes.some(box => box.y > boxes[0].bottom - TOLERANCE)
    );
  }

  function areOverlapping(first, second) {
    return (
      first.scroller === second.scroller &&
      first.boxes.some(({left, right, top, bottom}) =>
        second.boxes.some(
          box =>
            Math.min(right, box.right) - Math.max(left, box.left) > TOLERANCE &&
            Math.min(bottom, box.bottom) - Math.max(top, box.top) > TOLERANCE,
        ),
      )
    );
  }

  function isSmall(element) {
    const {width, height} = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < MIN_TARGET_SIZE;
  }

  const words = listVisible(':not(textarea)')
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE)
    .flatMap(listWords);
  return [
    ...(words.length === 0 ? ['no text'] : []),
    ...listVisible(TARGET_SELECTOR)
      .filter(isSmall)
      .map(element => `small target: ${element.ariaLabel}`),
    ...words.filter(isClipped).map(({text}) => `clipped text: ${text}`),
    ...words.filter(isBroken).map(({text}) => `broken word: ${text}`),
    ...words.flatMap((word, index) =>
      words
        .slice(index + 1)
        .filter(laterWord => areOverlapping(word, laterWord))
        .map(({text}) => `overlapping text: ${word.text}, ${text}`),
    ),
  ];
}
