import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PickerField } from '@/components/forms/PickerField';
import { Button } from '@/components/shared/Button';
import { dayOf, sessionDay, shotAt } from '@/core/records/fields';
import { formatDay, sessionName } from '@/core/records/names';
import { conditionsText } from '@/core/sessions/conditions';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/hooks/useRecords';
import { useUnits } from '@/hooks/useUnits';
import { addSession, sessionFor } from '@/services/analysis/sessionForDay';
import { transact } from '@/services/storage/store';
import type { Db } from '@/services/storage/tables';
import { changeSheet } from '@/stores/sheets/openSheets';
import type { Worksheet } from '@/types/target.types';

export function SessionField({ sheet }: { sheet: Worksheet }): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const day = dayOf(shotAt(sheet));
  const options = [...(useRecords('session') ?? [])]
    .sort((a, b) => sessionDay(b).localeCompare(sessionDay(a)))
    .map((session) => ({
      value: session.id,
      label: sessionName(session),
      detail: conditionsText(session, units),
    }));
  const conditions = options.find(({ value }) => value === sheet.sessionId)?.detail;

  const choose = (sessionId: string | null): void =>
    changeSheet(sheet.photoId, (now) => ({ ...now, sessionId }));
  const fillIn = useAction('Could not open the session', async (find: (trx: Db) => Promise<string>) => {
    const sessionId = await transact(find);
    choose(sessionId);
    navigation.navigate('SessionForm', { sessionId });
  });

  return (
    <>
      <PickerField<string | null>
        label="Session"
        placeholder={`${formatDay(day)} (new)`}
        hint={conditions}
        options={options}
        value={sheet.sessionId}
        onChange={choose}
        footer={(close) => (
          <Button
            look="secondary"
            icon="add"
            label="New session"
            onPress={() => {
              close();
              void fillIn.run((trx) => addSession(trx, day));
            }}
          />
        )}
      />
      <Button
        look="secondary"
        icon="air"
        label="Place and conditions"
        onPress={() => fillIn.run((trx) => sessionFor(trx, sheet))}
      />
    </>
  );
}
