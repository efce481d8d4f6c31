export async function setSafeArea(page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
}

/**
 * Enlarges text as a phone's setting does, which react-native-web cannot. A
 * text's own limits reach no attribute, so they are read from its React props.
 */
export function setTextScale(page, textScale) {
  return page.addInitScript(scale => {
    const scaled = new WeakSet();

    function scaleOf(text) {
      const key = Object.keys(text).find(name =>
        name.startsWith('__reactFiber'),
      );
      let limit = scale;
      let fiber = text[key].return;
      for (; typeof fiber.type !== 'string'; fiber = fiber.return) {
        const {allowFontScaling = true, maxFontSizeMultiplier} =
          fiber.memoizedProps ?? {};
        limit = Math.min(
          limit,
          allowFontScaling ? maxFontSizeMultiplier || scale : 1,
        );
      }
      return limit;
    }

    function enlarge(text) {
      const factor = scaleOf(text);
      const {fontSize, lineHeight} = getComputedStyle(text);
      text.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      scaled.add(text);
    }

    new MutationObserver(() =>
      [...document.querySelectorAll('[dir="auto"]')]
        .filter(text => !scaled.has(text))
        .forEach(enlarge),
    ).observe(document, {childList: true, subtree: true});
  }, textScale);
}
