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
  const style = document.createElement('style');
  document.head.append(Object.assign(style, { id: 'font-scale', textContent: rules.join('') }));
}

/** Runs in the editor document, which scales itself by a variable and fits its title on a resize. */
function applyEditorFontScale(fontScale: number) {
  document.documentElement.style.setProperty('--fontScale', String(fontScale));
  window.dispatchEvent(new Event('resize'));
}

async function scaleEditorDocuments(page: Page, fontScale: number) {
  for (const frame of page.mainFrame().childFrames()) {
    await frame.evaluate(applyEditorFontScale, fontScale);
  }
}

/** Emulates the system's text size, which a browser lacks, until `resetTextScale`. */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate(applyFontScale, fontScale);
  await scaleEditorDocuments(page, fontScale);
}

export async function resetTextScale(page: Page) {
  await page.evaluate(() => document.getElementById('font-scale')?.remove());
  await scaleEditorDocuments(page, 1);
}
