import {
  refusalOf,
  type ErrorCode,
  type GoneReason,
  type ReportAction,
  type ReportView,
} from '@tutanak/domain';

/** An expected failure. Thrown anywhere under a route, it is answered with its code. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, options?: ErrorOptions) {
    super(code, options);
    this.code = code;
  }
}

export class ReportGone extends Refusal {
  readonly reason: GoneReason;

  constructor(reason: GoneReason) {
    super('report_gone');
    this.reason = reason;
  }
}

export function requirePermission(report: ReportView, action: ReportAction): void {
  const code = refusalOf(report, action);
  if (code) throw new Refusal(code);
}
