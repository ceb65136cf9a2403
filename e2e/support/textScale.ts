import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps?: { maxFontSizeMultiplier?: number } | null;
}

/** Makes `useWindowDimensions` report `scale` as its `fontScale`. */
export async function reportFontScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((fontScale) => {
    globalThis.pennantFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, scale);
}

/**
 * Emulates a phone's text size setting, which react-native-web lacks. Each mounted text grows by
 * `scale`, up to the `maxFontSizeMultiplier` prop of its component. A `scale` of 1 undoes it.
 */
export async function scaleMountedText(page: Page, scale: number): Promise<void> {
  await page.evaluate((textScale) => {
    function findMaxScale(element: HTMLElement): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
        const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (maxScale) return maxScale;
      }
      return Infinity;
    }

    document.getElementById('text-scale')?.remove();
    if (textScale === 1) return;
    const elements = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    );
    const rules = [...elements].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(textScale, findMaxScale(element));
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: ${parseFloat(fontSize) * factor}px !important;
        line-height: ${parseFloat(lineHeight) * factor}px !important;
      }`;
    });
    const style = Object.assign(document.createElement('style'), { id: 'text-scale' });
    style.textContent = rules.join('\n');
    document.head.append(style);
  }, scale);
}
