import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET = 44;
const CONTROLS = [
  'a[href], button, input, select, textarea',
  ...'button link tab checkbox radio switch option menuitem'
    .split(' ')
    .map((role) => `[role=${role}]`),
].join();

const axeViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_22_AA)
    // The app has no frames, and the other mode opens a page for each check.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
};

/** Runs in the page. */
const measureLayout = ({ controls, minTarget }) => {
  const shown = (selector) =>
    [...document.body.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true], [inert]'),
    );
  const nameOf = (element) =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 60)}"`;
  const scrollsSideways = (element) =>
    element !== document.body &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  const holdsText = (element) =>
    [...element.childNodes].some((node) => node.nodeValue?.trim());

  const problems = [];
  for (const control of shown(controls)) {
    const box = control.getBoundingClientRect();
    const size = [box.width, box.height].map(Math.round);
    if (Math.min(...size) < minTarget) {
      problems.push(`small target: ${nameOf(control)} is ${size.join(' × ')}`);
    }
  }
  const { clientWidth, scrollWidth } = document.documentElement;
  if (scrollWidth > clientWidth) problems.push('overflow: the page');
  for (const element of shown('*')) {
    const { left, right, width } = element.getBoundingClientRect();
    // A text one pixel wide is there for screen readers.
    const sticksOut = width > 1 && (left < -1 || right > clientWidth + 1);
    const matters = holdsText(element) || element.matches(controls);
    if (sticksOut && matters && !scrollsSideways(element.parentElement)) {
      problems.push(`overflow: ${nameOf(element)}`);
    }
  }
  return problems;
};

export const accessibilityProblems = async (page: Page) => [
  ...(await axeViolations(page)),
  ...(await page.evaluate(measureLayout, {
    controls: CONTROLS,
    minTarget: MIN_TARGET,
  })),
];

/**
 * No WCAG 2.2 AA violation, no target under 44 pt and nothing cut off at the
 * sides. It looks again for a while, since a screen may still be fading in.
 */
export const expectAccessible = (page: Page) =>
  expect.poll(() => accessibilityProblems(page)).toEqual([]);
