import type { LucideIcon } from 'lucide-react-native';
import type { Hue } from '@/hooks/useColor';

export interface HelpTopic {
  icon: LucideIcon;
  hue?: Hue;
  title: string;
  paragraphs: { heading: string; text: string }[];
}
