import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PAGE_PADDING } from '../../theme/metrics';
import { Button, type ButtonProps } from './Button';

const SIZE = 60;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * PAGE_PADDING;

/** For the `floatingButton` of a Screen. */
export function FloatingButton(props: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>): ReactNode {
  return <Button {...props} variant="filled" isIconOnly fontSize={28} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', width: SIZE, height: SIZE, borderRadius: 18 },
});
