import Apple from 'lucide-react-native/icons/apple';
import Beef from 'lucide-react-native/icons/beef';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Carrot from 'lucide-react-native/icons/carrot';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import Package from 'lucide-react-native/icons/package';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wheat from 'lucide-react-native/icons/wheat';
import type { CategoryIcon } from '../api/api.generated';
import type { IconComponent, Tone } from '../design-system';

export const CATEGORY_ICONS: Record<
  CategoryIcon,
  { icon: IconComponent; tone: Exclude<Tone, 'neutral'> }
> = {
  meat: { icon: Beef, tone: 'red' },
  poultry: { icon: Drumstick, tone: 'red' },
  fish: { icon: Fish, tone: 'blue' },
  dairy: { icon: Milk, tone: 'orange' },
  eggs: { icon: Egg, tone: 'orange' },
  vegetables: { icon: Carrot, tone: 'green' },
  fruit: { icon: Apple, tone: 'green' },
  herbs: { icon: Leaf, tone: 'green' },
  bakery: { icon: Croissant, tone: 'purple' },
  pantry: { icon: Wheat, tone: 'purple' },
  frozen: { icon: Snowflake, tone: 'blue' },
  drinks: { icon: CupSoda, tone: 'blue' },
  coffee: { icon: Coffee, tone: 'orange' },
  sweets: { icon: CakeSlice, tone: 'purple' },
  cleaning: { icon: SprayCan, tone: 'brand' },
  other: { icon: Package, tone: 'brand' },
};
