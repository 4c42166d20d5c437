import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Change, ReportDocument } from '../../reports/document.ts';
import { shownReport, type ShownReport } from '../../reports/shown-report.ts';
import { useSession } from '../../session/use-session.ts';

export const ReportIdContext = createContext('');

export function useReportId(): string {
  return use(ReportIdContext);
}

/** Redraws only when the selected value changes, so select no more than is shown. */
export function useDocument<Value>(select: (document: ReportDocument) => Value): Value {
  const { reports } = useSession();
  return useStore(reports.follow(useReportId()), (document) => select(present(document)));
}

/** The whole report. A screen with text fields uses `useDocument` instead. */
export function useReport(): ShownReport {
  return useDocument(shownReport);
}

interface ReportEditor {
  /** The document as it is at this moment, for use in an event handler. */
  current: () => ReportDocument;
  edit: (change: Change) => void;
}

export function useEditor(): ReportEditor {
  const { reports } = useSession();
  const id = useReportId();
  return { current: () => present(reports.get(id)), edit: (change) => reports.edit(id, change) };
}

function present(document: ReportDocument | null): ReportDocument {
  if (!document) throw new Error('This component belongs inside a screen made by withReport.');
  return document;
}
