import { Dimensions, type TextProps } from 'react-native';

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

/** The scaling props of the `Text` around `element`, which react-native-web does not render. */
function getScaleLimit(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false || props?.adjustsFontSizeToFit) {
      return 1;
    }
    if (props?.maxFontSizeMultiplier) {
      return props.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Multiplies an inline size, unless this function wrote it. */
function scaleProperty(element: HTMLElement, property: string, fontScale: number): void {
  const value = element.style.getPropertyValue(property);
  if (value.endsWith('px')) {
    const scale = Math.min(fontScale, getScaleLimit(element));
    element.style.setProperty(property, `calc(${value} * ${scale})`);
  }
}

/** Emulates the phone's text size setting, which react-native-web lacks. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
      scaleProperty(element, 'font-size', fontScale);
      scaleProperty(element, 'line-height', fontScale);
    }
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
}
