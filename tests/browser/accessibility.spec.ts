import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { runScenario, VARIANTS } from '@tests/screenshots/run-scenario';
import { SCENARIOS } from '@tests/screenshots/scenarios';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const scenario of SCENARIOS.filter(({ isMain }) => isMain)) {
  test(`${scenario.screen}/${scenario.state} has no serious axe finding and logs no warning`, async ({
    browser,
    baseURL,
  }) => {
    let violations;
    const logMessages = await runScenario(
      browser,
      scenario,
      { ...VARIANTS.phone, baseURL },
      async (page) => {
        violations = await listSeriousViolations(page);
      },
    );

    expect([...violations, ...logMessages]).toEqual([]);
  });
}
