import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import type { Browser } from 'playwright-core';

import { defineTsxHelpers } from '../browser/defineTsxHelpers';
import { launchChromium } from '../browser/launchChromium';
import { auditScreen } from '../screenshots/auditScreen';

const WIDE_TEXT = '<div dir="auto" style="width: 400px">Basil</div>';

describe('auditScreen', () => {
  let browser: Browser;

  before(async () => {
    browser = await launchChromium();
  });

  after(() => browser.close());

  async function auditHtml(html: string) {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    await defineTsxHelpers(page);
    await page.goto(`data:text/html,<body style="margin: 0">${html}`);
    return auditScreen(page);
  }

  it('accepts a named control of the minimum size', async () => {
    const findings = await auditHtml('<button style="width: 44px; height: 44px">OK</button>');

    assert.deepEqual(findings, []);
  });

  it('reports a control without an accessible name', async () => {
    const findings = await auditHtml('<div role="switch" style="height: 44px"></div>');

    assert.deepEqual(findings, ['No accessible name: switch at x 0, y 0']);
  });

  it('reports a touch target under the minimum size', async () => {
    const findings = await auditHtml('<button style="width: 44px; height: 43px">OK</button>');

    assert.deepEqual(findings, ['Small touch target: "OK" is 44×43 px']);
  });

  it('reports text that is wider than the viewport', async () => {
    const findings = await auditHtml(WIDE_TEXT);

    assert.deepEqual(findings, ['Horizontal overflow: "Basil" overflows by 10 px']);
  });

  it('accepts overflow inside a horizontal scroll view', async () => {
    const findings = await auditHtml(`<div style="overflow: auto hidden">${WIDE_TEXT}</div>`);

    assert.deepEqual(findings, []);
  });

  it('ignores a screen that is hidden from accessibility', async () => {
    const findings = await auditHtml(`<div aria-hidden="true"><button></button>${WIDE_TEXT}</div>`);

    assert.deepEqual(findings, []);
  });
});
