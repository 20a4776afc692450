import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { Icon } from '@/components/shared/Icon';
import type { Target } from '@/types/target.types';
import { TargetCard } from './TargetCard';

interface Props {
  target: Target;
  day: string;
  gear: string;
  /** Undefined while the list is not selecting. */
  checked: boolean | undefined;
  onToggle: (target: Target) => void;
}

export const TargetRow = memo(function TargetRow({ onToggle, ...card }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { target, checked } = card;
  const selecting = checked !== undefined;
  return (
    <TargetCard
      {...card}
      onPress={() => (selecting ? onToggle(target) : navigate('OpenTarget', { targetId: target.id }))}
      onLongPress={() => onToggle(target)}
      trailing={selecting && <Icon name={checked ? 'check-box' : 'check-box-outline-blank'} tone="accent" />}
    />
  );
});
