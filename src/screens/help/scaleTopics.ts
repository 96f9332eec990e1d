import type { HelpTopic } from './helpTopic';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import { QUESTIONNAIRES } from '@/domain/scales/questionnaires';
import { SCALE_TYPES, type ScaleType } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';

interface ScaleHelp {
  purpose: string;
  answering: string;
  reading: string;
  credit?: string;
}

const SCALE_HELP: Record<ScaleType, ScaleHelp> = {
  nrs11: {
    purpose: 'How strong your pain is, on the 11-point numeric rating scale (NRS11).',
    answering: 'Pick a number from 0, no pain, to 10, the worst imaginable pain.',
    reading: '1 to 3 is mild, 4 to 6 moderate and 7 to 10 severe.',
  },
  pain4: {
    purpose: 'How strong your pain is, in words.',
    answering: 'Pick none, mild, moderate or severe. Your first instinct is enough.',
    reading: 'In exports, the four answers are the numbers 0 to 3.',
  },
  energy: {
    purpose: 'How much energy you have at this moment.',
    answering: 'Pick a number from 0, no energy, to 10, full of energy.',
    reading: 'Compare it with your own earlier entries, ideally from the same time of day.',
  },
  sleep: {
    purpose: 'How well and how long you slept.',
    answering: 'Rate the quality from 1 to 5, then set the hours to the nearest quarter.',
    reading: 'A few weeks of nights say more than any single one.',
  },
  units: {
    purpose: 'Anything you count, such as coffee, alcohol or cigarettes.',
    answering: 'Enter how many you had since your last entry, from 0 to 99, and say of what.',
    reading: 'Trends adds up each day separately for each label. Exports put them all in one file.',
  },
  bp: {
    purpose: 'A reading from your own blood pressure monitor.',
    answering:
      'Sit quietly for a few minutes, measure, then type the top and bottom numbers. Pulse is optional.',
    reading:
      'Tidemark doesn’t label single readings, as guidelines differ and apply to averages. From 180 systolic or 120 diastolic it suggests what to do.',
    credit: 'That advice follows the American Heart Association.',
  },
  bristol: {
    purpose: 'The form of a bowel movement.',
    answering: 'Pick the picture that looks closest.',
    reading: 'Types 1 and 2 are hard, 3 to 5 typical, and 6 and 7 loose.',
    credit:
      'Based on the Bristol Stool Form Scale by Lewis and Heaton, Scandinavian Journal of Gastroenterology 32 (1997), 920–924.',
  },
  swl: {
    purpose: 'How you judge your life as a whole.',
    answering: 'Say how much you agree with each of five statements. Once a month is plenty.',
    reading: 'The score runs from 5 to 35. 20 is neutral, and higher means more satisfied.',
    credit: QUESTIONNAIRES.swl.credit,
  },
  zungDep: {
    purpose: 'Feelings and symptoms that are linked with depression.',
    answering: 'Say how often each of 20 statements applied over the past several days.',
    reading:
      'The index runs from 25 to 100. Below 50 is the normal range; mild starts at 50, moderate at 60 and severe at 70.',
    credit: QUESTIONNAIRES.zungDep.credit,
  },
  zungAnx: {
    purpose: 'Feelings and symptoms that are linked with anxiety.',
    answering: 'Say how often each of 20 statements applied over the past week.',
    reading:
      'The index runs from 25 to 100. Below 45 is the normal range; mild to moderate starts at 45, marked to severe at 60 and extreme at 75.',
    credit: QUESTIONNAIRES.zungAnx.credit,
  },
};

export const SCALE_TOPICS: HelpTopic[] = SCALE_TYPES.map((scaleType) => {
  const { purpose, answering, reading, credit } = SCALE_HELP[scaleType];
  return {
    ...SCALE_APPEARANCE[scaleType],
    title: SCALES[scaleType].label,
    paragraphs: [
      { heading: 'What it measures', text: purpose },
      { heading: 'How to answer', text: answering },
      { heading: 'How to read it', text: reading },
      ...(credit === undefined ? [] : [{ heading: 'Credit', text: credit }]),
    ],
  };
});
