import type { ReactNode } from 'react';

import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { useTranslate } from '../../contexts/TranslationContext';
import type { RenameOffer } from '../../exchange/plan/updateSummary';
import { Card } from '../../theme/layout';
import { Caption } from '../../theme/typography';
import { CardText } from './CardText';

interface RenameCardProps {
  offer: RenameOffer;
  isAccepted: boolean;
  onToggle(): void;
}

export function RenameCard({ offer, isAccepted, onToggle }: RenameCardProps): ReactNode {
  const t = useTranslate();
  return (
    <Card gap={0}>
      <CardText text={offer.title} weight="semiBold" />
      <Caption numberOfLines={1}>{offer.setlistName}</Caption>
      <CardText
        text={t('import.renameQuestion', { title: offer.oldTitle })}
        weight="medium"
        color={isAccepted ? 'muted' : 'hint'}
      />
      <ChoiceRow
        role="checkbox"
        label={t('import.rename')}
        description={t('import.renameDescription')}
        isChecked={isAccepted}
        onPress={onToggle}
      />
    </Card>
  );
}
