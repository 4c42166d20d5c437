import { everythingStored } from '@tutanak/test/inspect';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { giveEmail } from '../support/account.ts';
import { samplePhoto, uploadMedia } from '../support/media.ts';
import { test } from '../support/server-test.ts';
import { idSwaps, malformedValues, MARK, oddValues, withBadValue } from './bad-values.ts';
import { exampleOf, registeredRoutes, ROUTES, send } from './requests.ts';

const registered = await registeredRoutes();
const ROUTES_WITH_BODY = ROUTES.filter((route) => registered.get(route).schema?.body);

/** A seed for each route, or they would all be sent the same few things. */
function runsFor(route) {
  return { seed: ROUTES.indexOf(route), numRuns: 20, endOnFailure: true };
}

/** Leaves out what a refusal rightly counts: wrong join codes, and tries at an e-mail code. */
function storedApartFromTries(world) {
  return everythingStored(world)
    .filter((line) => !line.includes('"quota":"wrong_join_'))
    .map((line) => line.replace(/"tries_left":\d+/, ''));
}

test.for(ROUTES_WITH_BODY)(
  'a malformed body is refused without a trace: %s',
  async (route, { world }) => {
    const example = await exampleOf(world, route);
    const before = everythingStored(world);

    const property = fc.asyncProperty(malformedValues(example), async (badValue) => {
      const answer = await send(world, withBadValue(example, badValue));

      expect(answer.json().code).toBeOneOf(['invalid_request', 'too_large', 'signature_invalid']);
      expect(answer.body).not.toContain(MARK);
    });

    await fc.assert(property, runsFor(route));
    expect(everythingStored(world)).toEqual(before);
  },
);

test.for(ROUTES)(
  'odd input is either taken, or refused without a trace: %s',
  async (route, { world }) => {
    let example = await exampleOf(world, route);

    const property = fc.asyncProperty(oddValues(example), async (badValue) => {
      const before = storedApartFromTries(world);

      const answer = await send(world, withBadValue(example, badValue));

      expect(answer.statusCode).toBeLessThan(500);
      const changed = storedApartFromTries(world).join() !== before.join();
      if (answer.statusCode >= 400) {
        expect(answer.body).not.toContain(MARK);
        expect(changed).toBe(false);
      }
      // An example that has had its effect would only be repeated from here on.
      if (changed) example = await exampleOf(world, route);
    });

    await fc.assert(property, runsFor(route));
  },
);

/** Deniz has one of everything, and no part in any example. */
async function bystander(world) {
  const deniz = await world.signIn('deniz');
  await giveEmail(world, deniz, 'deniz@example.com');
  const photo = await samplePhoto();
  const report = await deniz.startReport({ scene: { addressText: 'Kordon, Alsancak' } });
  await uploadMedia(deniz, report, photo);
  const query = await deniz.saveQuery('35GZL35');
  const [policy] = (await deniz.call('GET', '/v1/policies')).policies;
  const { account } = deniz.session;
  return {
    ids: [account.id, report.id, photo.id, query.id, policy.id],
    secrets: new RegExp(`Deniz|deniz@|Kordon|35GZL35|35SNM404|${photo.declaration.sha256}`),
    // The examples let days go by, and these rows change with time alone.
    stored: everythingStored(world).filter(
      (line) => !/^(quota_uses|email_codes|sqlite_sequence) /.test(line),
    ),
  };
}

/** Sends every example with each of these ids in place of each of its own, and then as it is. */
async function answersToIds(world, ids) {
  const answers = [];
  for (const route of ROUTES) {
    const example = await exampleOf(world, route);
    const swapped = idSwaps(example, ids).map((swap) => withBadValue(example, swap));
    for (const request of [...swapped, example]) {
      answers.push({ route, ...(await send(world, request)) });
    }
  }
  return answers;
}

test('another user’s ids bring out nothing of theirs', async ({ world }) => {
  const { ids, secrets } = await bystander(world);

  for (const { route, statusCode, body } of await answersToIds(world, ids)) {
    expect(statusCode, route).toBeLessThan(500);
    expect(body, route).not.toMatch(secrets);
  }
});

test('another user’s ids change nothing of theirs', async ({ world }) => {
  const { ids, stored } = await bystander(world);

  await answersToIds(world, ids);

  expect(everythingStored(world)).toEqual(expect.arrayContaining(stored));
});
