import { useQuery } from '@tanstack/react-query';
import { thumbnailUri } from '@/services/photo/photoFiles';

export function useThumbnail(photoId: string): string | null {
  const { data } = useQuery({
    queryKey: ['thumbnail', photoId],
    queryFn: () => thumbnailUri(photoId),
    // A photo that is missing now may have been downloaded by the next look.
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
  return data ?? null;
}
