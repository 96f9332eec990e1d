import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { HelpTopic } from './helpTopic';

export const DATA_TOPICS: HelpTopic[] = [
  {
    icon: Send,
    title: 'Export',
    paragraphs: [
      {
        heading: 'By email',
        text: 'The Export tab makes one CSV file for each scale and attaches them to a draft in your email app. You choose who gets it, and you press Send.',
      },
      {
        heading: 'Without an email app',
        text: '“Share or save” hands the same files to any other app.',
      },
      {
        heading: 'In a spreadsheet',
        text: 'If everything lands in one column, export again in the semicolon format.',
      },
    ],
  },
  {
    icon: Archive,
    title: 'Backup and restore',
    paragraphs: [
      {
        heading: 'Why it matters',
        text: 'Your diary is left out of your phone’s cloud backup. A backup file, made in the Export tab, is how you keep it safe or move it to a new phone.',
      },
      {
        heading: 'Keep it private',
        text: 'The file is not encrypted, so store it somewhere you trust.',
      },
      { heading: 'Restoring', text: 'A restore adds to your diary and never deletes from it.' },
    ],
  },
  {
    icon: ShieldCheck,
    title: 'Privacy',
    paragraphs: [
      {
        heading: 'It stays on your phone',
        text: 'Tidemark has no account, no tracking and no internet access. Your diary leaves the phone only when you export it or back it up.',
      },
      {
        heading: 'On the lock screen',
        text: 'A notification shows the alarm’s name and never a scale or an answer.',
      },
    ],
  },
  {
    icon: BookOpen,
    title: 'Credits',
    paragraphs: [
      { heading: 'Scales', text: 'Each published scale is credited in its own card above.' },
      {
        heading: 'Design',
        text: 'The typeface is Inter by Rasmus Andersson. The icons are from Lucide.',
      },
    ],
  },
];
