import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { getTakenLocalMs } from '@/domain/measurements/measurement';
import { findBand } from '@/domain/scales/band';
import { describeScore, describeScoreChange } from '@/domain/scales/describeScore';
import { QUESTIONNAIRES } from '@/domain/scales/questionnaires';
import type { QuestionnaireType } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';
import { calculateRawScore, calculateScore } from '@/domain/scales/scoring';
import { getEpochDay } from '@/domain/time/localTime';
import { formatDate } from '@/domain/time/timeFormat';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColor, type Hue } from '@/hooks/useColor';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useServices } from '@/hooks/useServices';

interface ScoreProps {
  scaleType: QuestionnaireType;
  score: number;
}

/** The scale as a bar of bands, with a marker at `score`. */
function BandedScale({ scaleType, score, hue }: ScoreProps & { hue: Hue }): ReactNode {
  const { bands } = QUESTIONNAIRES[scaleType];
  const { min, max, step = 1 } = SCALES[scaleType].range;
  const color = useColor(hue);
  // Each possible score takes one step of the bar, and the marker is centred on its step.
  const markerPercent = (100 * (score - min + step / 2)) / (max - min + step);
  return (
    <View aria-hidden className="gap-1">
      <View className="h-6 flex-row items-center">
        {bands.map((band, index) => (
          <View key={band.min} style={{ flex: (bands[index + 1]?.min ?? max + step) - band.min }}>
            <View
              className="mx-px h-2.5 rounded-full"
              style={{
                backgroundColor: color,
                opacity: band === findBand(bands, score) ? 1 : 0.25,
              }}
            />
          </View>
        ))}
        <View
          className="absolute -ml-2.5 size-5 rounded-full border-4 bg-surface"
          style={{ left: `${markerPercent}%`, borderColor: color }}
        />
      </View>
      <View className="flex-row justify-between">
        <Text variant="footnote">{min}</Text>
        <Text variant="footnote">{max}</Text>
      </View>
    </View>
  );
}

function ScoreChange({
  scaleType,
  score,
  takenAt,
}: ScoreProps & { takenAt: number | null }): ReactNode {
  const { measurements } = useServices();
  const { today } = useLocalTime();
  const { data: previous, isError } = useDiaryQuery(
    ['measurements', 'previous', scaleType, takenAt],
    () => measurements.findPrevious(scaleType, takenAt),
  );
  if (isError) return <Text variant="caption">Your previous result couldn’t be loaded.</Text>;
  if (previous === undefined) return null;
  const text =
    previous !== null && 'items' in previous.value
      ? describeScoreChange(
          score - calculateScore(scaleType, previous.value.items),
          formatDate(getEpochDay(getTakenLocalMs(previous)), today),
        )
      : 'Your first result on this scale';
  return (
    <Text variant="label" className="border-t border-separator pt-3 text-sm">
      {text}
    </Text>
  );
}

interface QuestionnaireResultProps {
  scaleType: QuestionnaireType;
  items: number[];
  takenAt: number | null;
  hue: Hue;
}

export function QuestionnaireResult(props: QuestionnaireResultProps): ReactNode {
  const { scaleType, items, takenAt, hue } = props;
  const { bands, scoreFactor } = QUESTIONNAIRES[scaleType];
  const score = calculateScore(scaleType, items);
  const isIndex = scoreFactor !== 1;
  const { label } = findBand(bands, score);
  useAnnouncement(`Score ${score}, ${label}`);
  return (
    <Card>
      <View>
        <Text variant="caption">
          {isIndex
            ? `Index, from a raw score of ${calculateRawScore(scaleType, items)}`
            : 'Your score'}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="display">{score}</Text>
          <Text className="text-muted">{`out of ${SCALES[scaleType].range.max}`}</Text>
        </View>
        <Text variant="heading" role="heading" style={{ color: useColor(hue) }}>
          {label}
        </Text>
      </View>
      <BandedScale scaleType={scaleType} score={score} hue={hue} />
      <Text variant="caption">{describeScore(scaleType, score)}</Text>
      <ScoreChange scaleType={scaleType} score={score} takenAt={takenAt} />
    </Card>
  );
}
