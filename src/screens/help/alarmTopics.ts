import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Repeat from 'lucide-react-native/icons/repeat';
import Tag from 'lucide-react-native/icons/tag';
import type { HelpTopic } from './helpTopic';

export const ALARM_TOPICS: HelpTopic[] = [
  {
    icon: Tag,
    title: 'Name and scales',
    paragraphs: [
      {
        heading: 'Name',
        text: 'It appears in the notification and starts the note of each entry. An alarm named “Coffee” gives the note “Alarm: Coffee”, and keeps its units apart from your other units.',
      },
      {
        heading: 'Scales',
        text: 'One alarm can ask about several things. Choose Sleep and Energy, and each prompt has two pages.',
      },
      {
        heading: 'Alarm on',
        text: 'Switch an alarm off to pause it, say for a holiday. Up to 30 alarms can be on at once.',
      },
    ],
  },
  {
    icon: Repeat,
    title: 'Interval and start',
    paragraphs: [
      { heading: 'Interval', text: 'Anything from 1 minute to 52 weeks.' },
      {
        heading: 'Start',
        text: 'Repeats count from the start time. Every 4 hours from 08:00 rings at 08:00, 12:00, 16:00 and so on.',
      },
      {
        heading: 'Travel and clock changes',
        text: '08:00 stays 08:00 when the clocks change. After a flight, open Tidemark once so that your alarms move to local time.',
      },
    ],
  },
  {
    icon: MoonStar,
    title: 'Quiet days and hours',
    paragraphs: [
      {
        heading: 'Quiet days',
        text: 'Mark Saturday and Sunday, and the alarm rings on weekdays only.',
      },
      {
        heading: 'Quiet hours',
        text: 'From 22:00 until 07:00 means silence from 22:00 to 06:59. A prompt that falls in quiet time is left out, not moved.',
      },
    ],
  },
  {
    icon: BellRing,
    title: 'Missed prompts',
    paragraphs: [
      {
        heading: 'Nothing is blocked',
        text: 'Ignoring a prompt never stops the next one. The latest unanswered prompt of each alarm waits on Home.',
      },
      {
        heading: '“Covered until”',
        text: 'Your phone holds a limited number of upcoming notifications. Most alarms repeat by themselves. Frequent or unusual ones are booked ahead, and booked further each time you open Tidemark.',
      },
    ],
  },
  {
    icon: BatteryWarning,
    title: 'If an alarm doesn’t ring',
    paragraphs: [
      {
        heading: 'Battery savers',
        text: 'Some Android phones put apps to sleep. In Settings, set Tidemark’s battery use to Unrestricted. Alarms under 10 minutes apart can still run late on an idle phone.',
      },
      {
        heading: 'Focus and Do Not Disturb',
        text: 'Add Tidemark to the apps that may notify you, and leave it out of any scheduled summary.',
      },
      {
        heading: 'Force stop',
        text: 'On Android, Force stop cancels every alarm until you next open Tidemark.',
      },
      {
        heading: 'A full notification tray',
        text: 'Android hides an app’s new notifications once a few dozen are waiting. Swipe old ones away, or open Tidemark and it tidies them.',
      },
    ],
  },
];
