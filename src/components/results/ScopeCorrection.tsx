import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionsDialog } from '@/components/modals/OptionsDialog';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { Section } from '@/components/shared/Section';
import { Txt } from '@/components/shared/Txt';
import { CLICK_VALUES, clickName } from '@/core/inventory/clicks';
import { scopeCorrection } from '@/core/measure/correction';
import type { Dial } from '@/core/measure/correction';
import { offsetsOf } from '@/core/measure/group';
import { withoutFlyers } from '@/core/measure/resultRows';
import { plural } from '@/core/records/names';
import { useClickValue } from '@/hooks/analyze/useClickValue';
import type { Target } from '@/types/target.types';

const ARROWS = {
  Up: 'arrow-upward',
  Down: 'arrow-downward',
  Left: 'arrow-back',
  Right: 'arrow-forward',
} as const;
const OPTIONS = CLICK_VALUES.map((value) => ({ value, label: clickName(value) }));

function DialRow({
  axis,
  dial: { direction, clicks, withinNoise },
}: {
  axis: string;
  dial: Dial;
}): ReactElement {
  const doubt =
    withinNoise === null
      ? 'From one shot, so only a guess'
      : withinNoise && 'Within the noise: shoot more before dialling';
  return (
    <Row testID={`${axis} correction`}>
      <Icon
        name={clicks ? ARROWS[direction] : 'check'}
        size={32}
        tone={clicks && doubt ? 'caution' : 'good'}
      />
      <View style={styles.text}>
        <Txt look="cardTitle">{clicks ? `${direction} ${plural(clicks, 'click')}` : `${axis}: leave it`}</Txt>
        {clicks > 0 && !!doubt && (
          <Txt look="secondary" tone="caution">
            {doubt}
          </Txt>
        )}
      </View>
    </Row>
  );
}

export function ScopeCorrection({ group }: { group: Target }): ReactElement {
  const [click, setClick] = useClickValue(group.firearmId);
  const [asking, setAsking] = useState(false);
  const kept = withoutFlyers(group);
  const shots = kept.length ? kept : group.shots;
  const correction = click && scopeCorrection(offsetsOf(group, shots), group.distanceYd, click);
  return (
    <Section title="Scope correction">
      <Card>
        {correction ? (
          <>
            <DialRow axis="Elevation" dial={correction.elevation} />
            <DialRow axis="Windage" dial={correction.windage} />
            {shots.length < group.shots.length && (
              <Txt look="secondary" tone="muted">
                Flyers are left out.
              </Txt>
            )}
          </>
        ) : (
          <Txt tone="muted">How far does one click of your scope move? It is marked on the turret.</Txt>
        )}
        <Button
          small
          look="secondary"
          label={click ? `1 click = ${clickName(click)}` : 'Set the click value'}
          onPress={() => setAsking(true)}
        />
      </Card>
      {asking && (
        <OptionsDialog
          title="One click is"
          options={OPTIONS}
          onPick={setClick}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
