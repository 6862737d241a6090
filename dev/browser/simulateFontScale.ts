import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
const SCALED_ATTRIBUTE = 'data-font-scaled';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber;
}

/**
 * react-native-web passes neither allowFontScaling nor maxFontSizeMultiplier to the DOM, so they
 * are read from the React components between `element` and its parent element.
 */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  );
  let fiber: Fiber | undefined = fiberEntry?.[1].return;
  while (fiber && typeof fiber.type !== 'string') {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false) {
      return 1;
    }
    if (props?.maxFontSizeMultiplier) {
      return props.maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

/** Sets the variables that preview.css applies, and leaves React's own styles unchanged. */
function scaleText(element: HTMLElement, fontScale: number): void {
  element.removeAttribute(SCALED_ATTRIBUTE);
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale = Math.min(fontScale, getMaxFontScale(element));
  element.style.setProperty('--font-scale', String(scale));
  element.style.setProperty('--font-size', fontSize);
  element.style.setProperty('--line-height', lineHeight);
  element.setAttribute(SCALED_ATTRIBUTE, '');
}

function findChangedText({ target, addedNodes }: MutationRecord) {
  const addedElements = [...addedNodes]
    .filter(node => node instanceof HTMLElement)
    .flatMap(element => [element, ...element.querySelectorAll(TEXT_SELECTOR)]);
  return [target, ...addedElements]
    .filter(node => node instanceof HTMLElement)
    .filter(element => element.matches(TEXT_SELECTOR));
}

/** Simulates a phone's text size setting, which react-native-web fixes at 1. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  const observer = new MutationObserver(mutations => {
    for (const element of new Set(mutations.flatMap(findChangedText))) {
      scaleText(element, fontScale);
    }
    // Discards the mutations that scaleText caused.
    observer.takeRecords();
  });
  observer.observe(document.body, {
    attributeFilter: ['class', 'style'],
    childList: true,
    subtree: true,
  });
}
