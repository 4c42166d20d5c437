import { test as serverTest } from '../support/server-test.ts';
import { Roadside } from './roadside.ts';

const NAMES = { A: 'ayse', B: 'burak' };

/** Ayşe (A) and Burak (B) have filled in a report, and both phones are in step with the server. */
export const test = serverTest.extend({
  roadside: async ({ world }, provide) => {
    const roadside = await Roadside.open(world.url, (role) => world.signIn(NAMES[role]));
    await roadside.fillIn();
    await provide(roadside);
  },
  driverA: ({ roadside }, provide) => provide(roadside.drivers[0]),
  driverB: ({ roadside }, provide) => provide(roadside.drivers[1]),
});
