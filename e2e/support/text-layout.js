// These functions run in the page.

/**
 * Enlarges text as a phone's font scale does. Icons, which are font glyphs too, keep their size.
 * Unlike a phone, it ignores a text's `maxFontSizeMultiplier`.
 */
const scaleText = (fontScale) => {
  const sizes = [...document.querySelectorAll('[dir="auto"], input, textarea')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => /Inter|Ethiopic/.test(style.fontFamily))
    .map(({ element, style }) => [element, parseFloat(style.fontSize), parseFloat(style.lineHeight)]);
  for (const [element, fontSize, lineHeight] of sizes) {
    element.style.fontSize = `${fontSize * fontScale}px`;
    element.style.lineHeight = `${lineHeight * fontScale}px`;
  }
};

/** Returns each text that extends past the window or past a clipping ancestor, and cannot be scrolled to. */
const findClippedTexts = () => {
  const TOLERANCE = 2;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];

  const isClippedOnAxis = (element, { overflow, start, end }) => {
    const box = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const mode = getComputedStyle(ancestor)[overflow];
      if (mode === 'auto' || mode === 'scroll') return false;
      const limit = ancestor.getBoundingClientRect();
      const isOutside = box[start] < limit[start] - TOLERANCE || box[end] > limit[end] + TOLERANCE;
      if (mode === 'hidden' && isOutside) return true;
    }
    return false;
  };

  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => /\p{L}/u.test(element.textContent) && !element.closest('[aria-hidden="true"]'))
    .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .filter((element) => AXES.some((axis) => isClippedOnAxis(element, axis)))
    .map((element) => element.textContent);
};

module.exports = { findClippedTexts, scaleText };
