import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Row';
import { Txt } from '@/components/shared/Txt';
import { progressText } from '@/core/inventory/maintenance';
import type { TaskStatus } from '@/core/inventory/maintenance';
import { formatDay } from '@/core/records/names';
import { useMarkDone } from '@/hooks/gear/useMarkDone';
import { useInks } from '@/theme/ground';
import { radius, space } from '@/theme/spacing';

export function TaskCard({ status }: { status: TaskStatus }): ReactElement {
  const { task, due, share } = status;
  const navigation = useNavigation();
  const ink = useInks();
  const markDone = useMarkDone(task);
  return (
    <Card testID="task" style={styles.card}>
      <Row>
        <Txt look="cardTitle" style={styles.title}>
          {task.title}
        </Txt>
        {due && <Pill tone="bad" text="Due" />}
        <IconButton
          icon="edit"
          label={`Edit ${task.title}`}
          onPress={() => navigation.navigate('TaskForm', { firearmId: task.firearmId, taskId: task.id })}
        />
      </Row>
      <View aria-hidden style={[styles.track, { backgroundColor: ink.rule }]}>
        <View style={{ width: `${100 * share}%`, backgroundColor: due ? ink.bad : ink.accent }} />
      </View>
      <Txt look="label">{progressText(status)}</Txt>
      <Txt look="secondary" tone="muted">
        Last done {formatDay(task.lastDoneAt)}
      </Txt>
      <Button look="secondary" icon="check" label="Mark done" onPress={markDone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.s },
  title: { flex: 1 },
  track: { height: 6, flexDirection: 'row', overflow: 'hidden', borderRadius: radius.pill },
});
