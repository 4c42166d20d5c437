import { createLog } from '../../apps/server/src/monitoring/log.ts';

/** The real log, writing into `lines`. */
export function keptLog() {
  const lines = [];
  return { lines, log: createLog('info', { write: (line) => lines.push(JSON.parse(line)) }) };
}
