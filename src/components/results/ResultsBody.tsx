import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { StillScene } from '@/components/canvas/StillScene';
import { CombineToggle } from '@/components/setup/CombineToggle';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { Txt } from '@/components/shared/Txt';
import { resultScene } from '@/core/drawing/sheetScenes';
import { isSample } from '@/core/worksheet/sample';
import { useEditGuard } from '@/hooks/analyze/useEditGuard';
import { useMaterials } from '@/hooks/analyze/useMaterials';
import { useResults } from '@/hooks/analyze/useResults';
import { useShareResult } from '@/hooks/analyze/useShareResult';
import { useSheetSteps } from '@/hooks/analyze/useSheetSteps';
import type { OpenSheet } from '@/stores/sheets/openSheets';
import { BullSummary } from './BullSummary';
import { FigureTables } from './FigureTables';
import { Headline } from './Headline';
import { ResultActions } from './ResultActions';
import { ResultWarnings } from './ResultWarnings';
import { ScopeCorrection } from './ScopeCorrection';
import { ShotTable } from './ShotTable';
import { TargetDetails } from './TargetDetails';

const PICTURE_SHARE = 0.34;

export function ResultsBody({ open, bull }: { open: OpenSheet; bull?: number }): ReactElement {
  const { sheet } = open;
  const results = useResults(open, bull);
  const { groups, group } = results;
  const materials = useMaterials(sheet);
  const share = useShareResult(sheet, materials);
  const { goTo } = useSheetSteps(sheet.photoId);
  const pictureHeight = Math.round(useWindowDimensions().height * PICTURE_SHARE);
  const own = !isSample(sheet);
  useEditGuard(open);

  return (
    <Screen
      title="Results"
      actions={
        <>
          {group && <IconButton icon="share" label="Share" onPress={() => share.run(group)} />}
          {own && <IconButton icon="delete-outline" label="Delete" onPress={results.remove.run} />}
        </>
      }
      footer={<ResultActions open={open} results={results} />}
    >
      {groups.length > 1 && <BullSummary results={results} />}
      <CombineToggle sheet={sheet} />
      {group ? (
        <>
          <ResultWarnings group={group} groups={groups} draft={sheet.status === 'draft'} />
          <Headline group={group} named={groups.length > 1} />
          <StillScene scene={resultScene(sheet, [group])} materials={materials} height={pictureHeight} />
          {!!materials.problem && <Txt tone="caution">{materials.problem}</Txt>}
          <FigureTables group={group} />
          <ScopeCorrection group={group} />
          <ShotTable group={group} sheet={sheet} />
          {own && <TargetDetails group={group} />}
        </>
      ) : (
        <Txt>No holes are marked. Choose Edit holes to mark them.</Txt>
      )}
      {own && <Button look="secondary" icon="tune" label="Edit setup" onPress={() => goTo('Setup')} />}
    </Screen>
  );
}
