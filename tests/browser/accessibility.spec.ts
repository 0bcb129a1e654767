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

test.describe.configure({ mode: 'parallel' });

for (const scenario of SCENARIOS.filter(({ isMain }) => isMain)) {
  test.describe(`${scenario.screen}/${scenario.state}`, () => {
    // Both tests run in one worker, so the scenario runs once.
    test.describe.configure({ mode: 'default' });
    let violations;
    let logMessages;

    test.beforeAll(async ({ browser, baseURL }) => {
      const options = { ...VARIANTS.phone, baseURL };
      logMessages = await runScenario(browser, scenario, options, async (page) => {
        violations = await listSeriousViolations(page);
      });
    });

    test('has no serious axe violation', () => expect(violations).toEqual([]));

    test('logs no warning or error', () => expect(logMessages).toEqual([]));
  });
}
