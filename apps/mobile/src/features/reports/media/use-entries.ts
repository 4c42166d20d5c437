import { useDocument } from '../use-report.ts';
import { entriesOf, type Entry } from './entries.ts';

export function useEntries(): Entry[] {
  return entriesOf(useDocument((whole) => whole));
}
