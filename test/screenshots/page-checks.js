// These functions run in the page.

/** Lists each visible control that has no name or is smaller than 44 points. */
export function listAccessibilityProblems() {
  const minTargetSize = 44;
  const roles = ['button', 'tab', 'switch', 'radio', 'checkbox', 'link'];
  const selector = [...roles.map((role) => `[role=${role}]`), 'input', 'textarea'].join();
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap((control) => {
      const name = control.getAttribute('aria-label') || control.textContent;
      const { offsetWidth: width, offsetHeight: height } = control;
      if (!name) return [`a control has no name: ${control.outerHTML.slice(0, 120)}`];
      return Math.min(width, height) < minTargetSize ? [`"${name}" is ${width}×${height}`] : [];
    });
}

/**
 * Scales text as a phone's text size setting does, which a browser lacks: up to each text's
 * `maxFontSizeMultiplier`. Returns the function that undoes it.
 */
export function scaleText(scale) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { maxFontSizeMultiplier, allowFontScaling } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return scale;
  }

  const texts = [...document.querySelectorAll('[dir=auto], input, textarea')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, originalStyle: element.style.cssText };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const factor = Math.min(scale, getMaxScale(element));
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
  return () => {
    for (const { element, originalStyle } of texts) element.style.cssText = originalStyle;
  };
}
