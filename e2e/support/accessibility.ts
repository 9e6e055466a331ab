import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TARGET_SIZE } from '@/constants/theme';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'slider',
  'switch',
  'tab',
];
const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map((role) => `[role=${role}]`)];

export async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // react-native-web removes the dialog role of a sheet that another sheet covers.
    .exclude('[aria-modal]:not([role])')
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}

/** Lists the visible controls under 48 dp. A link inside a sentence is exempt, as in WCAG. */
export function listSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR.join()).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        const isInline = getComputedStyle(control).display === 'inline';
        if (!control.checkVisibility() || control.closest('[aria-hidden=true]') || isInline)
          return [];
        const box = control.getBoundingClientRect();
        const [width, height] = [Math.round(box.width), Math.round(box.height)];
        if (Math.min(width, height) >= minSize) return [];
        return `${control.ariaLabel ?? control.textContent}: ${width}x${height}`;
      }),
    MIN_TARGET_SIZE,
  );
}
