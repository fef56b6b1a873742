import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

type Fiber = { memoizedProps: TextProps | null; stateNode: unknown; return: Fiber | null };

/** Runs in the page. An animation overrides the style that React has set without modifying it. */
function animateFontSizes(fontScale: number): Animation[] {
  // react-native-web drops the font scaling props, so they are read from the components that render the element.
  function collectProps(fiber: Fiber | null): TextProps {
    if (!fiber || fiber.stateNode instanceof Element) return {};
    return { ...collectProps(fiber.return), ...fiber.memoizedProps };
  }

  function getScale(element: Element): number {
    const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    const { allowFontScaling, adjustsFontSizeToFit, maxFontSizeMultiplier } = collectProps(fiber?.return);
    if (allowFontScaling === false || adjustsFontSizeToFit) return 1;
    return Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  }

  const effects = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')].map((element) => {
    const scale = getScale(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const keyframe = {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
    return { element, keyframe };
  });
  return effects.map(({ element, keyframe }) => element.animate(keyframe, { fill: 'forwards' }));
}

/**
 * Emulates the system's text size setting, and returns the function that undoes it. Unlike on a phone, text with
 * `adjustsFontSizeToFit` keeps its size and `useWindowDimensions().fontScale` stays 1.
 */
export async function scaleText(page: Page, fontScale: number): Promise<() => Promise<void>> {
  const animationsHandle = await page.evaluateHandle(animateFontSizes, fontScale);
  return () =>
    animationsHandle.evaluate((animations) => animations.forEach((animation) => animation.cancel()));
}
