import type { Page } from 'playwright-core';

const MIN_TOUCH_TARGET_PX = 44;

const CONTROL_ROLES = [
  'button',
  'link',
  'switch',
  'checkbox',
  'radio',
  'tab',
  'slider',
  'textbox',
  'menuitem',
] as const;

/** Runs in the page. Describes each of `controls` that is smaller than `minSizePx`. */
function findSmallTargets(controls: Element[], minSizePx: number): string[] {
  return controls.flatMap((control) => {
    const bounds = control.getBoundingClientRect();
    const [width, height] = [Math.round(bounds.width), Math.round(bounds.height)];
    const name = control.getAttribute('aria-label') ?? control.textContent;
    return Math.min(width, height) < minSizePx ? [`"${name}" is ${width}×${height} px`] : [];
  });
}

/** Runs in the page. Describes text and controls that extend past the viewport or an ancestor that clips them. */
function findHorizontalOverflow(): string[] {
  function getOverflowPx(element: Element): number {
    const bounds = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      const isHorizontalScrollView = overflowX === 'auto' && overflowY === 'hidden';
      if (isHorizontalScrollView) {
        return 0;
      }
      if (overflowX !== 'visible' || ancestor === document.body) {
        const { left, right } = ancestor.getBoundingClientRect();
        const overflowPx = Math.max(left - bounds.left, bounds.right - right);
        if (overflowPx > 1) {
          return Math.round(overflowPx);
        }
      }
    }
    return 0;
  }

  return [...document.querySelectorAll('[dir="auto"], input, button, [role="slider"], [role="switch"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .flatMap((element) => {
      const overflowPx = getOverflowPx(element);
      const name = element.getAttribute('aria-label') ?? element.textContent;
      return overflowPx > 0 ? [`"${name}" overflows by ${overflowPx} px`] : [];
    });
}

/** Returns a description of each unnamed control, small touch target and horizontal overflow on the page. */
export async function auditScreen(page: Page): Promise<string[]> {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) => all.or(next));
  const unnamedControls = CONTROL_ROLES.map((role) => page.getByRole(role, { name: /^$/ })).reduce(
    (all, next) => all.or(next),
  );

  const unnamedDescriptions = await unnamedControls.evaluateAll((elements) =>
    elements.map((element) => {
      const { x, y } = element.getBoundingClientRect();
      return `${element.role ?? element.localName} at x ${Math.round(x)}, y ${Math.round(y)}`;
    }),
  );
  const smallTargets = await controls
    .filter({ visible: true })
    .evaluateAll(findSmallTargets, MIN_TOUCH_TARGET_PX);
  const overflows = await page.evaluate(findHorizontalOverflow);
  return [
    ...unnamedDescriptions.map((description) => `No accessible name: ${description}`),
    ...smallTargets.map((description) => `Small touch target: ${description}`),
    ...overflows.map((description) => `Horizontal overflow: ${description}`),
  ];
}
