import { type ReactNode, useRef } from 'react';
import type { Text } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { Heading } from '../../theme/typography';

/** Takes the screen reader's focus once it is laid out. */
export function DialogTitle({ title }: { title: string }): ReactNode {
  const { device } = useServices();
  const headingRef = useRef<Text>(null);

  function focusTitle(): void {
    if (headingRef.current) {
      device.setAccessibilityFocus(headingRef.current);
    }
  }

  return (
    <Heading ref={headingRef} size={24} numberOfLines={3} onLayout={focusTitle}>
      {title}
    </Heading>
  );
}
