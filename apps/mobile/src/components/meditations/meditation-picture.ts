import type { Tint } from '@lovage/content';
import type { Meditation } from '@lovage/content/wellness';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Utensils from 'lucide-react-native/icons/utensils';
import Wind from 'lucide-react-native/icons/wind';

interface Picture {
  icon: LucideIcon;
  tint: Tint;
}

const breath: Picture = { icon: Wind, tint: 'sky' };

const pictures: Record<string, Picture> = {
  breath,
  'mindful-eating': { icon: Utensils, tint: 'sand' },
  craving: { icon: Sailboat, tint: 'sage' },
  'self-kindness': { icon: Heart, tint: 'clay' },
  'body-scan': { icon: PersonStanding, tint: 'sage' },
  sleep: { icon: Moon, tint: 'sky' },
};

export function pictureOf({ id }: Meditation): Picture {
  return pictures[id] ?? breath;
}
