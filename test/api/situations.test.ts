import { ANSWER_WORDING, questionFor, QUESTIONS, roadIn } from '@tutanak/domain';
import { expect } from 'vitest';
import { accountOf } from '../support/sample-accounts.ts';
import { SECTION_A, SECTION_B } from '../support/samples.ts';
import { test } from '../support/server-test.ts';
import { SITUATIONS } from '../support/situations.ts';
import { joinedReport } from '../support/stages.ts';

test.for(SITUATIONS)('each driver is offered their answer in $name', ({ picture: id, answers }) => {
  expect(QUESTIONS[questionFor({ id, car: 'first' })]).toContain(answers[0]);
  expect(QUESTIONS[questionFor({ id, car: 'second' })]).toContain(answers[1]);
});

test.for(SITUATIONS)(
  'the fact that decides $name reaches the insurer with nothing typed',
  async ({ picture, answers, road = null, decides }, { world }) => {
    const { driverA, driverB, report } = await joinedReport(world);
    const [a, b] = [
      accountOf(picture, 'first', answers[0]),
      accountOf(picture, 'second', answers[1]),
    ];
    await driverA.saveScene(report, { layout: a.car.layout, road: roadIn(picture, road) });
    await driverA.saveParty(report, { ...SECTION_A, ...a, statement: '' });
    await driverB.saveParty(report, { ...SECTION_B, ...b, statement: '' });

    const told = await driverA.read(report);
    await driverB.confirm(told);
    await driverA.submit(await driverA.confirm(told));
    await world.runDueWork();

    const saying = (facts = [], answer) => ({
      section: {
        circumstances: expect.arrayContaining(facts),
        statement: expect.stringContaining(ANSWER_WORDING[answer].sentence.tr),
      },
    });
    expect(world.services.insurer.submissions.get(report.id)).toMatchObject({
      scene: { road },
      parties: [saying(decides.A, answers[0]), saying(decides.B, answers[1])],
    });
  },
);
