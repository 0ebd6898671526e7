export const LARGE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 640 };

/** React Native Web reports a fixed font scale of 1. This lets `enlargeText` change it. */
export function emulateFontScale(page) {
  return page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1', 'fontScale:window.fontScale??1');
    await route.fulfill({ response, body });
  });
}

/**
 * Doubles the text as a phone's font scale of 2 would. React Native Web drops the props that
 * limit scaling, so they are read from the React tree.
 */
export function enlargeText(page) {
  return page.evaluate(async () => {
    window.fontScale = 2;
    window.visualViewport.dispatchEvent(new Event('resize'));
    await new Promise((resolve) => setTimeout(resolve, 100));

    function getScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      let fiber = element[fiberKey].return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return 2;
    }

    [
      ...document.querySelectorAll(
        '#root [dir="auto"], #root [role="heading"], #root input, #root textarea',
      ),
    ]
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, scale: getScale(element) };
      })
      .forEach(({ element, fontSize, lineHeight, scale }) => {
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        if (lineHeight !== 'normal')
          element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      });
  });
}
