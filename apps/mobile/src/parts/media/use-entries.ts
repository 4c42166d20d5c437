import { entriesOf, type Entry } from '../../reports/entries.ts';
import { useDocument } from '../report/use-report.ts';

export function useEntries(): Entry[] {
  return entriesOf(useDocument((whole) => whole));
}
