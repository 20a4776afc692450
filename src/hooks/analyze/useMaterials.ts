import { useFont } from '@shopify/react-native-skia';
import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Materials } from '@/services/drawing/paintScene';
import { displayImage } from '@/stores/sheets/sheetPhotos';
import { faces, fontFiles } from '@/theme/typography';
import type { Worksheet } from '@/types/target.types';
import { describeError } from '@/utils/errors';

const TAG_SIZE = 13;

export interface LoadedMaterials extends Materials {
  /** Why there is no photo. */
  problem: string | null;
}

/** What a sheet's scenes are painted with. */
export function useMaterials(sheet: Worksheet): LoadedMaterials {
  const font = useFont(fontFiles[faces.bold], TAG_SIZE);
  const [loaded, setLoaded] = useState<{ photo: SkImage | null; problem: string | null }>({
    photo: null,
    problem: null,
  });
  const load = useEffectEvent(() => displayImage(sheet));
  // The marks come first: they take a moment, and decide how the photo is flattened.
  const due = sheet.progress.marks !== 'unsought';
  useEffect(() => {
    if (!due) return;
    load().then(
      (photo) => setLoaded({ photo, problem: null }),
      (error: unknown) => setLoaded({ photo: null, problem: describeError(error) }),
    );
  }, [sheet.photoId, due]);
  return { ...loaded, font };
}
