import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = 'input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=link]';

/** Describes each element that breaks a WCAG A or AA rule. */
export async function findWcagViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to merge their results in.
    .setLegacyMode()
    .options({ runOnly: WCAG_TAGS, resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Describes each visible control that is narrower or shorter than `MIN_TARGET_SIZE` points. */
export async function findSmallTargets(page: Page) {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter((control) => !control.closest('[aria-hidden=true]'))
        .map((control) => ({
          name: control.ariaLabel ?? control.innerText,
          width: control.offsetWidth,
          height: control.offsetHeight,
        })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `touch target: "${name}" is ${width} × ${height}`);
}
