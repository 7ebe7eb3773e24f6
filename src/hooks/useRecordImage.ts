import { skipToken, useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import { type PackImageSize, readRecordImage } from '../pack/records';
import { useServices } from '../services/services';
import { usePack } from './PackProvider';
import { useRecord } from './useCatalogue';
import { useNetworkStatus } from './useNetworkStatus';

/** `full` is `large` until the museum's own image is downloaded; only it uses the network. */
export type RecordImageSize = PackImageSize | 'full';

/** Releases the images of rows that scrolled out of view. */
const IMAGE_CACHE_TIME_MS = 30_000;

interface RecordImageUris {
  /** Undefined while loading; null when the pack has no image for the record. */
  packUri: string | null | undefined;
  downloadedUri: string | null;
  /** True when a full-size image exists, is not cached, and the device is offline. */
  needsConnection: boolean;
}

export function useRecordImage(recordId: string, size: RecordImageSize): RecordImageUris {
  const { pack: packService } = useServices();
  const { manifest, database } = usePack();
  const { isConnected } = useNetworkStatus();
  const packSize = size === 'thumbnail' ? 'thumbnail' : 'large';

  const packImage = useQuery({
    queryKey: ['packImage', manifest.version, recordId, packSize],
    queryFn: async () => {
      const bytes = await readRecordImage(database, recordId, packSize);
      return bytes && `data:image/webp;base64,${fromByteArray(bytes)}`;
    },
    staleTime: Infinity,
    gcTime: IMAGE_CACHE_TIME_MS,
  });

  const imageUrl = useRecord(size === 'full' ? recordId : null).data?.imageUrl;
  const downloadedImage = useQuery({
    // A change of connectivity retries the download and keeps the current image meanwhile.
    queryKey: ['downloadedImage', imageUrl, isConnected],
    queryFn: imageUrl ? () => packService.loadRecordImage(imageUrl) : skipToken,
    placeholderData: (uri, query) => (query?.queryKey[1] === imageUrl ? uri : undefined),
    staleTime: 0,
  });

  return {
    packUri: packImage.isError ? null : packImage.data,
    downloadedUri: downloadedImage.data ?? null,
    needsConnection: !isConnected && downloadedImage.data === null,
  };
}
