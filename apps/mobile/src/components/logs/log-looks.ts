import type { Tint } from '@lovage/content';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import type { LogName } from '@/lib/logs/routes';
import type { ChartLook } from '../charts/chart';

interface LogLook {
  icon: LucideIcon;
  tint: Tint;
  chart: ChartLook;
}

const line = { mark: 'line', color: 'ink' } as const;
const counts: ChartLook = {
  mark: 'bars',
  color: 'positive',
  alwaysShown: [0, 3],
};

export const logLooks: Record<LogName, LogLook> = {
  symptom: {
    icon: Activity,
    tint: 'clay',
    chart: { ...line, alwaysShown: [0, 10] },
  },
  glucose: { icon: Droplet, tint: 'sand', chart: { ...line, alwaysShown: [] } },
  sleep: { icon: Moon, tint: 'sage', chart: { ...line, alwaysShown: [0, 8] } },
  water: {
    icon: GlassWater,
    tint: 'sky',
    chart: { mark: 'bars', color: 'water', alwaysShown: [0, 2000] },
  },
  win: { icon: Star, tint: 'sand', chart: counts },
  supplement: { icon: Pill, tint: 'clay', chart: counts },
  habit: { icon: Repeat, tint: 'sage', chart: counts },
};
