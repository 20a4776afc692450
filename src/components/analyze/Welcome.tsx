import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import samplePhoto from '@/assets/sample-target.jpg';
import { EmptyState } from '@/components/shared/EmptyState';
import { Icon } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { SAMPLE_ID } from '@/core/worksheet/sample';
import { radius } from '@/theme/spacing';

const THUMBNAIL = 64;

export function Welcome(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="center-focus-strong"
      title="Measure your first group"
      message="Photograph any paper target. The holes are found on this device, with no signal needed."
    >
      <ListCard
        leading={<Image aria-hidden source={samplePhoto} style={styles.sample} />}
        title="Try a sample target"
        detail="It is not saved, and counts for nothing."
        onPress={() => navigation.navigate('Holes', { sheetId: SAMPLE_ID })}
      />
      <ListCard
        leading={<Icon name="print" size={THUMBNAIL} tone="accent" />}
        title="Print a target"
        detail="The app's own sheets set the scale for you."
        onPress={() => navigation.navigate('PrintTargets')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  sample: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: radius.pill },
});
