import { isDocument } from '@tutanak/domain';
import { entriesOf, isInReport, type Entry } from '../../reports/entries.ts';
import { useDocument } from '../report/use-report.ts';

/** The report's photos and video, without anyone's papers. */
export function useShots(): Entry[] {
  return useEntries().filter((entry) => isInReport(entry) && !isDocument(entry.item.kind));
}

export function useEntries(): Entry[] {
  return entriesOf(useDocument((whole) => whole));
}
