import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { StyleSheet, type Text } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { useServices } from '../../../contexts/ServicesContext';
import { useTranslate } from '../../../contexts/TranslationContext';
import { Row } from '../../../theme/layout';
import { PAGE_PADDING } from '../../../theme/metrics';
import { Heading } from '../../../theme/typography';

export const HEADER_HEIGHT = 56;

interface ClosableHeaderProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A one-line title that takes the screen reader's focus, then `children`, then Close. */
export function ClosableHeader({ title, onClose, children }: ClosableHeaderProps): ReactNode {
  const t = useTranslate();
  const { device } = useServices();
  const titleRef = useRef<Text>(null);

  return (
    <Row gap={4} style={styles.header}>
      <Heading
        ref={titleRef}
        size={28}
        numberOfLines={1}
        onLayout={() => titleRef.current && device.setAccessibilityFocus(titleRef.current)}
        style={styles.title}
      >
        {title}
      </Heading>
      {children}
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, paddingLeft: PAGE_PADDING, paddingRight: 4 },
  title: { flex: 1 },
});
