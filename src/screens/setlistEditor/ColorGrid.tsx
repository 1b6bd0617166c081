import type { ReactNode } from 'react';

import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { Grid } from '../../components/layout/Grid';
import { Section } from '../../components/layout/Section';
import { Swatch } from '../../components/setlist/Swatch';
import { useTranslate } from '../../contexts/TranslationContext';
import { SETLIST_COLOR_NAMES, SETLIST_COLORS, type SetlistColor } from '../../model/setlist';

interface ColorGridProps {
  selectedColor: SetlistColor;
  onSelect(color: SetlistColor): void;
}

export function ColorGrid({ selectedColor, onSelect }: ColorGridProps): ReactNode {
  const t = useTranslate();

  return (
    <Section title={t('setlistEditor.color')}>
      <Grid columnCount={5} role="radiogroup" aria-label={t('setlistEditor.color')}>
        {SETLIST_COLOR_NAMES.map(name => {
          const color = SETLIST_COLORS[name];
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`colors.${name}`)}
              aria-checked={color === selectedColor}
              onPress={() => onSelect(color)}
            >
              <Swatch $color={color} $size={50}>
                {color === selectedColor && <Icon name="check-bold" size={30} color="onSwatch" />}
              </Swatch>
            </Touchable>
          );
        })}
      </Grid>
    </Section>
  );
}
