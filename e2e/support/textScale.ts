import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Enlarges the text now on screen as a phone's text size setting would. react-native-web ignores
 * that setting, so this applies each Text's and TextInput's own scaling props to its element.
 */
export function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(async (scale) => {
    // The textSize stand-in reads the root font size on each resize.
    document.documentElement.style.fontSize = `${16 * scale}px`;
    dispatchEvent(new Event('resize'));
    await new Promise((resolve) => setTimeout(resolve, 100));

    document.getElementById('font-scale')?.remove();
    const elements = Array.from(
      document.querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea'),
    );
    const rules = elements.map((element, index) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
      let fiber: Fiber | null | undefined = Reflect.get(element, fiberKey);
      let limit: number | undefined;
      for (; fiber && limit === undefined; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        limit = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      }
      const factor = Math.min(scale, limit ?? scale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: calc(${lineHeight} * ${factor}) !important;
      }`;
    });
    if (scale === 1) return;
    const style = Object.assign(document.createElement('style'), { id: 'font-scale' });
    style.textContent = rules.join('\n');
    document.head.append(style);
  }, fontScale);
}
