import type { ReactNode } from 'react';

import { useTranslate } from '../../contexts/TranslationContext';
import type { SongFields } from '../../model/song';
import { Row } from '../../theme/layout';
import { BodyText } from '../../theme/typography';
import { Icon, type IconName } from '../controls/Icon';
import { StatCell, StatPanelFrame } from '../layout/StatPanel';

interface FactProps {
  label: string;
  icon: IconName;
  value: string;
  fontSize: number;
  hasLabel: boolean;
}

function Fact({ label, icon, value, fontSize, hasLabel }: FactProps): ReactNode {
  const valueText = (
    <BodyText size={fontSize} weight="semiBold">
      {value}
    </BodyText>
  );
  return (
    <StatCell accessible role="group" aria-label={`${label} ${value}`}>
      {hasLabel && <BodyText color="muted">{label}</BodyText>}
      {hasLabel ? (
        valueText
      ) : (
        <Row gap={4}>
          <Icon name={icon} size={20} color="muted" />
          {valueText}
        </Row>
      )}
    </StatCell>
  );
}

interface SongFactsProps {
  song: Pick<SongFields, 'startChord' | 'key' | 'bpm'>;
  /** Replaces the labels with icons. */
  isCompact: boolean;
}

const MAX_LARGE_CHARACTER_COUNT = 11;
const MAX_LABELLED_CHARACTER_COUNT = 17;

/** The chord, key and BPM of a song. Omits the empty ones. */
export function SongFacts({ song, isCompact }: SongFactsProps): ReactNode {
  const t = useTranslate();
  const allFacts = [
    { label: t('play.chord'), icon: 'piano', value: song.startChord },
    { label: t('song.fields.key'), icon: 'music-clef-treble', value: song.key },
    { label: t('song.fields.bpm'), icon: 'metronome', value: String(song.bpm ?? '') },
  ] as const;
  const facts = allFacts.filter(fact => fact.value !== '');
  if (facts.length === 0) {
    return null;
  }

  const characterCount = facts.reduce((sum, fact) => sum + fact.value.length, 0);
  const fontSize = isCompact || characterCount > MAX_LARGE_CHARACTER_COUNT ? 28 : 40;
  const hasLabels = !isCompact && characterCount <= MAX_LABELLED_CHARACTER_COUNT;

  return (
    <StatPanelFrame>
      {facts.map(fact => (
        <Fact key={fact.label} {...fact} fontSize={fontSize} hasLabel={hasLabels} />
      ))}
    </StatPanelFrame>
  );
}
