import axe from 'axe-core';

import { TOUCH_TARGET_SIZE } from '../../src/theme/tokens';

// The rules that have a counterpart on a phone. Those about landmarks and the document have none.
const AXE_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-meter-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'empty-heading',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

/** Runs in the page. An open sheet covers the screen, so only the sheet is checked then. */
async function checkPage({ rules, minTargetSize }) {
  const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];
  const area = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.getElementById('root');
  const describeElement = (element) =>
    (element.getAttribute('aria-label') || element.innerText || element.outerHTML)
      .replace(/[\s\uE000-\uF8FF\u{F0000}-\u{FFFFD}]+/gu, ' ')
      .trim()
      .slice(0, 60);
  const listExposed = (selector) =>
    [...area.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );

  const { violations } = await window.axe.run(area, {
    runOnly: rules,
    resultTypes: ['violations'],
    elementRef: true,
    selectors: false,
    iframes: false,
  });
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ element, any: [check] }) => {
      const { contrastRatio, fgColor, bgColor } = check?.data ?? {};
      const detail = contrastRatio ? ` (${contrastRatio}:1, ${fgColor} on ${bgColor})` : '';
      return `${id}: ${describeElement(element)}${detail}`;
    }),
  );

  const controlSelector = `input, textarea, ${CONTROL_ROLES.map((role) => `[role="${role}"]`).join(', ')}`;
  for (const control of listExposed(controlSelector)) {
    const { offsetWidth: width, offsetHeight: height } = control;
    // Twelve bars of a chart cannot each be that wide on a phone.
    const size = control.closest('[role="figure"]') ? height : Math.min(width, height);
    if (size < minTargetSize) {
      findings.push(`target-size: ${describeElement(control)} (${width} × ${height})`);
    }
  }
  for (const element of listExposed('div[tabindex="0"]:not([role])')) {
    findings.push(`control-role: ${describeElement(element)}`);
  }
  return findings;
}

/** Resolves to one line per violation of text contrast, accessible names, roles or target size. */
export async function findAccessibilityViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(checkPage, { rules: AXE_RULES, minTargetSize: TOUCH_TARGET_SIZE });
}
