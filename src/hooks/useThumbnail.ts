import { useQuery } from '@tanstack/react-query';
import { listPictureUri } from '@/services/photo/photoUri';

const LOOKS = 4;
const LOOK_AGAIN_MS = 5000;

export function useThumbnail(photoId: string): string | null {
  const { data } = useQuery({
    queryKey: ['thumbnail', photoId],
    queryFn: () => listPictureUri(photoId),
    // A photo that is missing now may have been downloaded by the next look.
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    // A target from another device arrives a little before its photo.
    refetchInterval: ({ state }) => state.data === null && state.dataUpdateCount < LOOKS && LOOK_AGAIN_MS,
  });
  return data ?? null;
}
