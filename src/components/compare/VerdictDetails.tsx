import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/modals/Dialog';
import { Txt } from '@/components/shared/Txt';
import { ValueRow } from '@/components/shared/ValueRow';
import { matchupFacts } from '@/core/history/matchupFacts';
import type { Verdict } from '@/core/history/verdict';
import { palette } from '@/theme/palette';
import { space } from '@/theme/spacing';

const MOST_SHOWN = 30;

export function VerdictDetails({
  verdict,
  onClose,
}: {
  verdict: Verdict;
  onClose: () => void;
}): ReactElement {
  const { matchups, matchedOn } = verdict;
  return (
    <Dialog title="How this was decided" onClose={onClose}>
      <Txt look="secondary">
        One group says little, so every shot is measured from its own group’s centre and pooled. Two sides
        meet only on shots with the same {matchedOn}. One is named tighter when two tests agree that luck
        would do this less than 1 time in 20
        {matchups.length > 1 && `, allowing for all ${matchups.length} matchups`}.
      </Txt>
      {matchups.slice(0, MOST_SHOWN).map((matchup, index) => (
        <View key={index} style={styles.matchup}>
          <Txt role="heading" look="strong">
            {matchup.tighter.name} against {matchup.wider.name}
          </Txt>
          {matchupFacts(matchup).map(([label, value]) => (
            <ValueRow key={label} label={label} value={value} />
          ))}
        </View>
      ))}
      {matchups.length > MOST_SHOWN && (
        <Txt look="secondary" tone="muted">
          These are the {MOST_SHOWN} clearest. Use a filter to see the rest.
        </Txt>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  matchup: { gap: space.xs, paddingTop: space.m, borderTopWidth: 1, borderColor: palette.lightGrey },
});
