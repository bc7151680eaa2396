import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SIZES = [
  { width: 320, height: 640 },
  { width: 1280, height: 844 },
  { width: 390, height: 844 },
];

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

async function settle(page: Page) {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[role=alert]')].every((toast) => getComputedStyle(toast).opacity === '1'),
  );
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' || animation.effect.getTiming().iterations === Infinity,
      ),
  );
}

/** Fails on a serious accessibility fault. With SCREENSHOTS set to a folder, also saves the screen there at three widths. */
export async function inspect(page: Page, name: string) {
  for (const size of process.env.SCREENSHOTS ? SIZES : []) {
    await page.setViewportSize(size);
    await page.waitForTimeout(500);
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${size.width}.png` });
  }
  await settle(page);
  // Text that starts to fade in meanwhile lacks contrast for a moment.
  await expect.poll(() => seriousFaults(page), { message: `axe on ${name}`, timeout: 60_000 }).toEqual([]);
}
