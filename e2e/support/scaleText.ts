import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the browser. Applies the rules of a phone's Text and TextInput to their elements. */
function applyFontScale(fontScale: number) {
  // react-native-web does not write the two scaling props to the DOM, so they are read from React.
  function getElementScale(element: Element) {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  document.getElementById('font-scale')?.remove();
  const elements = document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea');
  const rules = [...elements].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getElementScale(element);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  // The editor document scales itself by this variable.
  rules.push(`:root { --fontScale: ${fontScale} !important }`);
  const style = document.createElement('style');
  document.head.append(Object.assign(style, { id: 'font-scale', textContent: rules.join('') }));
}

/** Emulates the system's text size, which a browser lacks, until `resetTextScale`. */
export async function scaleText(page: Page, fontScale: number) {
  for (const frame of page.frames()) await frame.evaluate(applyFontScale, fontScale);
}

export async function resetTextScale(page: Page) {
  for (const frame of page.frames()) {
    await frame.evaluate(() => document.getElementById('font-scale')?.remove());
  }
}
