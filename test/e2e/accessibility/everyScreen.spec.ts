import { SCENARIOS } from '../../scenarios';
import { runScenario } from '../../scenarios/driver';
import { expect, test } from '../support/fixtures';
import { auditPage } from './audit';

for (const scenario of SCENARIOS) {
  test(`each screen of the ${scenario.name} scenario passes the audit`, async ({
    server,
    openPhone,
    allowErrors,
  }) => {
    test.slow();
    await runScenario(scenario, {
      server,
      openPhone,
      allowErrors,
      // German has the longest words, so it overflows first.
      language: 'de',
      onCheckpoint: async (page, name) => expect.soft(await auditPage(page), name).toEqual([]),
    });
  });
}
