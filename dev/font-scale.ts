import { Dimensions } from 'react-native';

type Fiber = { return: Fiber | null; memoizedProps: { maxFontSizeMultiplier?: number } | null };

/** react-native-web drops `maxFontSizeMultiplier`, so only React's fiber of `element` has it. */
function findMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: Fiber | null | undefined = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleTextElements(fontScale: number): void {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
  ];
  elements.forEach((element) => element.removeAttribute('data-font-scale'));
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = Math.min(fontScale, findMaxFontScale(element));
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--line-height', `calc(${lineHeight} * ${scale})`);
    element.setAttribute('data-font-scale', '');
  }
}

/** Scales text as a phone's system setting does. react-native-web itself always has a scale of 1. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  new MutationObserver(() => scaleTextElements(fontScale)).observe(document.body, {
    childList: true,
    characterData: true,
    subtree: true,
  });
}
