// These functions run in the page, and read React's fiber tree, so that src/ needs no test hooks.

/** Returns the names of the mounted components, without those of unfocused routes. */
export function listMountedComponents() {
  const container = document.getElementById('root');
  const containerKey = Object.keys(container).find((key) => key.startsWith('__reactContainer$'));
  const names = new Set();
  const pendingFibers = [container[containerKey].stateNode.current];
  while (pendingFibers.length > 0) {
    const fiber = pendingFibers.pop();
    if (fiber.sibling) pendingFibers.push(fiber.sibling);
    if (fiber.memoizedProps?.navigation?.isFocused?.() === false) continue;
    if (typeof fiber.type === 'function') names.add(fiber.type.name);
    if (fiber.child) pendingFibers.push(fiber.child);
  }
  return [...names];
}

/**
 * Scales each text by `fontScale` as a phone does, within its `allowFontScaling` and `maxFontSizeMultiplier`,
 * which react-native-web ignores. Chromium applies `text-size-adjust` only under mobile emulation.
 */
export function emulateFontScale(fontScale) {
  const TEXT_SELECTOR = '[dir="auto"], input, textarea';

  function scaleText(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let scale = fontScale;
    // The ancestors up to the next DOM element are the components that drew this one.
    for (
      let fiber = element[fiberKey]?.return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      scale = Math.min(scale, allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? scale));
    }
    element.style.textSizeAdjust = `${scale * 100}%`;
  }

  const scaleAllTexts = () => document.querySelectorAll(TEXT_SELECTOR).forEach(scaleText);
  new MutationObserver(scaleAllTexts).observe(document, { childList: true, subtree: true });
}
