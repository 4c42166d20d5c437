import { test as serverTest } from '@tutanak/test/server-test';
import { Simulation } from './simulation.ts';

/** Ayşe (A) and Burak (B) have filled in a report, and both phones are in step with the server. */
export const test = serverTest.extend({
  simulation: async ({ world }, provide) => {
    const simulation = await Simulation.open(world);
    await simulation.fillIn();
    await provide(simulation);
  },
  phoneA: ({ simulation }, provide) => provide(simulation.phones[0]),
  phoneB: ({ simulation }, provide) => provide(simulation.phones[1]),
});
