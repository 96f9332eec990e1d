import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Coffee from 'lucide-react-native/icons/coffee';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Toilet from 'lucide-react-native/icons/toilet';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import type { ScaleType } from '@/domain/scales/scaleType';
import type { Hue } from '@/hooks/useColor';

/** Spread an entry into IconBadge, CardHeader or Chip. */
export const SCALE_APPEARANCE: Record<ScaleType, { icon: LucideIcon; hue: Hue }> = {
  nrs11: { icon: Activity, hue: 'scale-nrs11' },
  pain4: { icon: Flame, hue: 'scale-pain4' },
  energy: { icon: Zap, hue: 'scale-energy' },
  sleep: { icon: Moon, hue: 'scale-sleep' },
  units: { icon: Coffee, hue: 'scale-units' },
  bp: { icon: HeartPulse, hue: 'scale-bp' },
  bristol: { icon: Toilet, hue: 'scale-bristol' },
  swl: { icon: Sun, hue: 'scale-swl' },
  zungDep: { icon: CloudRain, hue: 'scale-zung-dep' },
  zungAnx: { icon: Wind, hue: 'scale-zung-anx' },
};
