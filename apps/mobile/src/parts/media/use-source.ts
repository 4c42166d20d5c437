import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { APP_VERSION_HEADER, SECOND } from '@tutanak/domain';
import { mediaPath } from '../../api/api.ts';
import type { VideoPlayerProps } from '../../device/video-player.tsx';
import type { Entry } from '../../reports/entries.ts';
import { filePath } from '../../reports/user-files.ts';
import { useDevice, useRuntime } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { useReportId } from '../report/use-report.ts';

const RETRY_EVERY = 5 * SECOND;

/** A photo's address on this phone. The other driver's is fetched once, and then shows offline. */
export function usePhotoUri(
  { item, path }: Entry,
  size: 'thumbnail' | 'full',
): UseQueryResult<string | null> {
  const { files } = useDevice();
  const { api, reports } = useSession();
  const reportId = useReportId();

  async function fetchOnce(): Promise<string | null> {
    const copy = filePath(reports.folderOf(reportId), `${item.id}-${size}`, 'photo');
    if ((await files.uriOf(copy)) === null) {
      const download = size === 'full' ? api.downloadMedia : api.downloadThumbnail;
      await files.write(copy, await download(reportId, item.id));
    }
    return files.uriOf(copy);
  }

  return useQuery({
    queryKey: ['photo', reportId, item.id, path ?? size],
    queryFn: () => (path === null ? fetchOnce() : files.uriOf(path)),
    enabled: item.kind !== 'video' && (path !== null || item.status === 'uploaded'),
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_EVERY,
  });
}

/** This phone's own file, or else a stream from the server. */
export function useVideoSource({ item, path }: Entry): UseQueryResult<VideoPlayerProps['source']> {
  const { device, apiUrl } = useRuntime();
  const { api, tokens } = useSession();
  const reportId = useReportId();

  return useQuery({
    queryKey: ['video', reportId, item.id],
    async queryFn() {
      const uri = path && (await device.files.uriOf(path));
      if (uri) return { uri };
      // The player can neither renew an access token nor say why it failed. Asking for a byte does both.
      await api.downloadFirstByte(reportId, item.id);
      return {
        uri: apiUrl + mediaPath(reportId, item.id),
        headers: {
          authorization: `Bearer ${await tokens.accessToken()}`,
          [APP_VERSION_HEADER]: device.appVersion,
        },
      };
    },
    // Asked anew by each screen that shows it, since the token in a thumbnail's source may have expired.
    staleTime: Infinity,
    refetchOnMount: 'always',
    gcTime: 0,
  });
}
