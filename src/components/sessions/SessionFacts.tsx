import type { ReactElement } from 'react';
import { Facts } from '@/components/gear/Facts';
import { Figures } from '@/components/gear/Figures';
import { formatMoney } from '@/core/inventory/money';
import { NO_FIGURE } from '@/core/measure/formatting';
import { formatPressure, formatTemperature, formatWind, LIGHT_NAMES } from '@/core/sessions/conditions';
import { useTally } from '@/hooks/gear/useTally';
import { useUnits } from '@/hooks/useUnits';
import type { Session } from '@/types/session.types';

export function SessionFacts({ session }: { session: Session }): ReactElement {
  const units = useUnits();
  const fired = useTally('sessionId', session.id);
  const { windDirDeg, humidityPct, light } = session;
  return (
    <>
      <Figures figures={{ 'Rounds on targets': fired?.rounds, Cost: fired && formatMoney(fired.cost) }} />
      <Facts
        title="Conditions"
        notes={session.notes}
        facts={{
          Temperature: formatTemperature(session.tempF, units),
          'Wind speed': formatWind(session.windMph, units),
          'Wind from': windDirDeg === null ? NO_FIGURE : `${windDirDeg}°`,
          Humidity: humidityPct === null ? NO_FIGURE : `${humidityPct}%`,
          Pressure: formatPressure(session.pressureInHg, units),
          Light: light ? LIGHT_NAMES[light] : NO_FIGURE,
        }}
      />
    </>
  );
}
