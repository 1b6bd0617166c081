import type { ReactNode } from 'react';

import { useTranslate } from '../../contexts/TranslationContext';
import { Card } from '../../theme/layout';
import { BodyText, Caption, FieldLabel } from '../../theme/typography';

export function PasteIntro(): ReactNode {
  const t = useTranslate();

  return (
    <>
      <Caption>{t('paste.intro')}</Caption>
      <Card gap={4}>
        <FieldLabel>{t('paste.exampleLabel')}</FieldLabel>
        <BodyText size={18}>{t('paste.example')}</BodyText>
      </Card>
    </>
  );
}
