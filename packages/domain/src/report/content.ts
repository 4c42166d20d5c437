import { pick } from '../json.ts';
import type { MediaItem } from './media.ts';
import type { ContentFormat, Party } from './report.ts';
import type { Scene } from './scene.ts';

/** What the drivers agree to: the report without its progress. */
export interface ReportContent {
  id: string;
  format: ContentFormat;
  scene: Scene;
  parties: Pick<Party, 'role' | 'fullName' | 'maskedId' | 'section'>[];
  media: Pick<MediaItem, 'id' | 'role' | 'kind' | 'sha256' | 'takenAt' | 'coordinates'>[];
}

export function contentOf(report: ReportContent): ReportContent {
  return {
    ...pick(report, ['id', 'format', 'scene']),
    parties: report.parties.map((party) =>
      pick(party, ['role', 'fullName', 'maskedId', 'section']),
    ),
    media: report.media.map((item) =>
      pick(item, ['id', 'role', 'kind', 'sha256', 'takenAt', 'coordinates']),
    ),
  };
}
