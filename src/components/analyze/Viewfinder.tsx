import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Row';
import { Screen } from '@/components/shared/Screen';
import { Touchable } from '@/components/shared/Touchable';
import { useStartSheet } from '@/hooks/analyze/useStartSheet';
import { pickPhoto } from '@/services/camera/pickPhoto';
import { takePhoto } from '@/services/camera/takePhoto';
import { palette } from '@/theme/palette';
import { space } from '@/theme/spacing';

const SHUTTER = 76;

export function Viewfinder({ onFault }: { onFault: (message: string) => void }): ReactElement {
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const start = useStartSheet('replace');
  const shoot = (): Promise<void> => start.run(async () => camera.current && takePhoto(camera.current));
  const controls = (
    <Row style={styles.controls}>
      <IconButton
        floating
        icon="photo-library"
        label="Pick from library"
        onPress={() => start.run(pickPhoto)}
      />
      <Touchable aria-label="Take photo" disabled={!ready} onPress={shoot} style={styles.shutter}>
        {start.busy && <ActivityIndicator aria-label="Keeping the photo" color={palette.navy} />}
      </Touchable>
      <IconButton
        floating
        icon={torch ? 'flashlight-on' : 'flashlight-off'}
        label={torch ? 'Turn the torch off' : 'Turn the torch on'}
        onPress={() => setTorch(!torch)}
      />
    </Row>
  );
  return (
    <Screen list title="New target" footer={controls}>
      <View style={styles.preview}>
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={torch}
          onCameraReady={() => setReady(true)}
          onMountError={({ message }) => onFault(message || 'Another app may be using it.')}
          style={StyleSheet.absoluteFill}
        />
        <Pill tone="main" text="Hold square-on, with the whole sheet in view" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: 'center', padding: space.m, backgroundColor: palette.deepNavy },
  controls: { justifyContent: 'space-around' },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SHUTTER / 2,
    borderWidth: 5,
    borderColor: palette.white,
    backgroundColor: palette.orange,
  },
});
