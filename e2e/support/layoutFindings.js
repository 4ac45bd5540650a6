// The checks that axe lacks. Playwright serialises the function, so it cannot use outer variables.

/** Runs in the page, and returns a line for each small target, broken text and clipped text. */
export const listLayoutFindings = () => {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR =
    'input, textarea, button, [tabindex="0"][role]:not([role=presentation], [role=none], [role=dialog])';
  const BROKEN_TEXT_PATTERN =
    /\bundefined\b|\bNaN\b|\bnull\b|\[object |Invalid Date|\{\{|\[missing /;

  const listVisible = selector =>
    [...document.querySelectorAll(selector)].filter(element => element.checkVisibility());

  // react-native-web drops `hitSlop`, so only React's tree has it.
  const getHitSlop = element => {
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))].return;
    while (typeof fiber.type !== 'string' && !fiber.memoizedProps?.hitSlop) {
      fiber = fiber.return;
    }
    const slop = fiber.memoizedProps.hitSlop ?? 0;
    const sumSides = (first, second) =>
      typeof slop === 'number' ? 2 * slop : (slop[first] ?? 0) + (slop[second] ?? 0);
    return { width: sumSides('left', 'right'), height: sumSides('top', 'bottom') };
  };

  const checkTarget = element => {
    const slop = getHitSlop(element);
    const width = element.offsetWidth + slop.width;
    const height = element.offsetHeight + slop.height;
    return Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE
      ? [`target-size: "${element.ariaLabel ?? element.textContent}" is ${width} × ${height}`]
      : [];
  };

  const checkText = text => (BROKEN_TEXT_PATTERN.test(text) ? [`broken-text: "${text}"`] : []);

  const checkOverflow = element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const text = range.getBoundingClientRect();
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || overflowX === 'scroll' || textOverflow === 'ellipsis') {
        return [];
      }
      const box = ancestor.getBoundingClientRect();
      const isOutside = text.left < box.left - TOLERANCE || text.right > box.right + TOLERANCE;
      if (overflowX !== 'visible' && isOutside) {
        return [`horizontal-overflow: "${element.textContent}" is clipped`];
      }
    }
    return [];
  };

  // react-native-web gives every Text a `dir`.
  const texts = listVisible('div[dir]').filter(element => element.textContent.trim());
  return [
    ...listVisible(CONTROL_SELECTOR).flatMap(checkTarget),
    ...texts.flatMap(element => checkText(element.textContent)),
    ...listVisible('[aria-label]').flatMap(element => checkText(element.ariaLabel)),
    ...texts.flatMap(checkOverflow),
  ];
};
