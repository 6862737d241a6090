import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import type { Role } from '../../api/api.generated';
import { type IconComponent, IconTile, type Tone } from '../../design-system';

const TILE_BY_ROLE: Record<Role, { icon: IconComponent; tone: Tone }> = {
  customer: { icon: Store, tone: 'orange' },
  staff: { icon: ClipboardCheck, tone: 'blue' },
  driver: { icon: Truck, tone: 'green' },
};

export function RoleTile({ role }: { role: Role }): ReactNode {
  return <IconTile {...TILE_BY_ROLE[role]} />;
}
