import type { Page } from '@playwright/test';
import { LOOK } from './look.ts';

/** A notch and a home bar, to lay over a picture. */
export const PHONE_FRAME = `
  body::before, body::after { content: ''; position: fixed; z-index: 9999; left: 50%; translate: -50% }
  body::before { top: 0; width: 42%; height: 32px; border-radius: 0 0 20px 20px; background: black }
  body::after { bottom: 8px; width: 36%; height: 5px; border-radius: 3px; background: grey }
`;

/** A browser has no system text size, so each text is enlarged where it stands. */
export async function scaleText(page: Page) {
  await page.evaluate((scale) => {
    const texts = document.querySelectorAll<HTMLElement>(
      ':is([dir=auto], input, textarea):not([data-scaled])',
    );
    const sizes = Array.from(texts, (text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return {
        fontSize: `${parseFloat(fontSize) * scale}px`,
        lineHeight: `${parseFloat(lineHeight) * scale}px`,
      };
    });
    texts.forEach((text, index) => {
      Object.assign(text.style, sizes[index]);
      text.dataset.scaled = '';
    });
  }, LOOK.textScale);
}
