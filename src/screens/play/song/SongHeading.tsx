import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { BodyText, Heading } from '../../../theme/typography';
import type { TitleLayout } from '../layout/titleLayout';

interface SongHeadingProps {
  title: string;
  subtitle: string;
  layout: TitleLayout;
  subtitleSize: number;
  /** Present when some text ends in an ellipsis. */
  onShowFullText?(): void;
}

export function SongHeading({
  title,
  subtitle,
  layout,
  subtitleSize,
  onShowFullText,
}: SongHeadingProps): ReactNode {
  const heading = (
    <View>
      <Heading size={layout.size} align="center" numberOfLines={layout.lineCount}>
        {title}
      </Heading>
      {subtitle !== '' && (
        <BodyText size={subtitleSize} color="muted" align="center" numberOfLines={1}>
          {subtitle}
        </BodyText>
      )}
    </View>
  );
  if (!onShowFullText) {
    return heading;
  }
  // Not a control for screen readers, which read truncated text in full.
  return (
    <Pressable accessible={false} onPress={onShowFullText}>
      {heading}
    </Pressable>
  );
}
