import type { Bands } from './band';
import type { QuestionnaireType } from './scaleType';

/** `statements` and `answerLabels` are the published wording and must not be edited. */
export interface Questionnaire {
  statements: string[];
  /** Index 0 names answer 1. */
  answerLabels: string[];
  /** Counted from 1, as in the publications. */
  reversedItemNumbers: number[];
  /** The stored score is the raw score times this factor. */
  scoreFactor: number;
  bands: Bands;
  credit: string;
}

export const QUESTIONNAIRES: Record<QuestionnaireType, Questionnaire> = {
  swl: {
    statements: [
      'In most ways my life is close to my ideal.',
      'The conditions of my life are excellent.',
      'I am satisfied with my life.',
      'So far I have gotten the important things I want in life.',
      'If I could live my life over, I would change almost nothing.',
    ],
    answerLabels: [
      'Strongly disagree',
      'Disagree',
      'Slightly disagree',
      'Neither agree nor disagree',
      'Slightly agree',
      'Agree',
      'Strongly agree',
    ],
    reversedItemNumbers: [],
    scoreFactor: 1,
    bands: [
      { min: 5, label: 'Extremely dissatisfied' },
      { min: 10, label: 'Dissatisfied' },
      { min: 15, label: 'Slightly dissatisfied' },
      { min: 20, label: 'Neutral' },
      { min: 21, label: 'Slightly satisfied' },
      { min: 26, label: 'Satisfied' },
      { min: 31, label: 'Extremely satisfied' },
    ],
    credit:
      'Satisfaction With Life Scale by Ed Diener, Robert A. Emmons, Randy J. Larsen and Sharon Griffin, Journal of Personality Assessment 49 (1985), 71–75.',
  },
  zungDep: {
    statements: [
      'I feel down-hearted and blue.',
      'Morning is when I feel the best.',
      'I have crying spells or feel like it.',
      'I have trouble sleeping at night.',
      'I eat as much as I used to.',
      'I still enjoy sex.',
      'I notice that I am losing weight.',
      'I have trouble with constipation.',
      'My heart beats faster than usual.',
      'I get tired for no reason.',
      'My mind is as clear as it used to be.',
      'I find it easy to do the things I used to.',
      "I am restless and can't keep still.",
      'I feel hopeful about the future.',
      'I am more irritable than usual.',
      'I find it easy to make decisions.',
      'I feel that I am useful and needed.',
      'My life is pretty full.',
      'I feel that others would be better off if I were dead.',
      'I still enjoy the things I used to do.',
    ],
    answerLabels: [
      'A little of the time',
      'Some of the time',
      'Good part of the time',
      'Most of the time',
    ],
    reversedItemNumbers: [2, 5, 6, 11, 12, 14, 16, 17, 18, 20],
    scoreFactor: 1.25,
    bands: [
      { min: 25, label: 'Normal range' },
      { min: 50, label: 'Mild' },
      { min: 60, label: 'Moderate' },
      { min: 70, label: 'Severe' },
    ],
    credit:
      'Self-Rating Depression Scale by W. W. K. Zung, Archives of General Psychiatry 12 (1965), 63–70.',
  },
  zungAnx: {
    statements: [
      'I feel more nervous and anxious than usual.',
      'I feel afraid for no reason at all.',
      'I get upset easily or feel panicky.',
      "I feel like I'm falling apart and going to pieces.",
      'I feel that everything is all right and nothing bad will happen.',
      'My arms and legs shake and tremble.',
      'I am bothered by headaches, neck and back pains.',
      'I feel weak and get tired easily.',
      'I feel calm and can sit still easily.',
      'I can feel my heart beating fast.',
      'I am bothered by dizzy spells.',
      'I have fainting spells or feel faint.',
      'I can breathe in and out easily.',
      'I get feelings of numbness and tingling in my fingers and toes.',
      'I am bothered by stomachaches or indigestion.',
      'I have to empty my bladder often.',
      'My hands are usually dry and warm.',
      'My face gets hot and blushes.',
      "I fall asleep easily and get a good night's rest.",
      'I have nightmares.',
    ],
    answerLabels: [
      'None or a little of the time',
      'Some of the time',
      'Good part of the time',
      'Most or all of the time',
    ],
    reversedItemNumbers: [5, 9, 13, 17, 19],
    scoreFactor: 1.25,
    bands: [
      { min: 25, label: 'Normal range' },
      { min: 45, label: 'Mild to moderate' },
      { min: 60, label: 'Marked to severe' },
      { min: 75, label: 'Extreme' },
    ],
    credit: 'Self-Rating Anxiety Scale by W. W. K. Zung, Psychosomatics 12 (1971), 371–379.',
  },
};
