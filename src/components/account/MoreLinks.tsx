import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Icon } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';

const LINKS = [
  { route: 'Sessions', icon: 'event', title: 'Sessions', detail: 'Range days and their conditions' },
  {
    route: 'PrintTargets',
    icon: 'print',
    title: 'Print targets',
    detail: 'Sheets that calibrate themselves',
  },
  { route: 'Help', icon: 'help-outline', title: 'Help', detail: 'Photos, calibration and marking holes' },
] as const;

export function MoreLinks(): ReactElement[] {
  const navigation = useNavigation();
  return LINKS.map(({ route, icon, title, detail }) => (
    <ListCard
      key={route}
      title={title}
      detail={detail}
      leading={<Icon name={icon} tone="accent" />}
      trailing={<Icon name="chevron-right" tone="muted" />}
      onPress={() => navigation.navigate(route)}
    />
  ));
}
