import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '#root [dir="auto"], #root [dir="auto"] span';

const SCALING_RULE = `[data-font-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

interface Fiber {
  return: Fiber | null;
  type: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** react-native-web drops the props that limit scaling, so they are read from the element's React fiber. */
function getMaxFontScale(element: HTMLElement): number {
  const elementFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (let fiber = elementFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  const parentText = element.parentElement?.closest<HTMLElement>(TEXT_SELECTOR);
  return parentText ? getMaxFontScale(parentText) : Infinity;
}

function scaleTextElements(fontScale: number, scalingSheet: CSSStyleSheet): void {
  scalingSheet.disabled = true;
  const measurements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: Math.min(fontScale, getMaxFontScale(element)) };
  });
  for (const { element, fontSize, lineHeight, scale } of measurements) {
    element.style.setProperty('--scaled-font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty(
      '--scaled-line-height',
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    );
    element.dataset.fontScaled = '';
  }
  scalingSheet.disabled = false;
}

/** Scales text as a phone's font size setting does. react-native-web always reports and renders scale 1. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  const scalingSheet = new CSSStyleSheet();
  scalingSheet.replaceSync(SCALING_RULE);
  document.adoptedStyleSheets.push(scalingSheet);
  new MutationObserver(() => scaleTextElements(fontScale, scalingSheet)).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
