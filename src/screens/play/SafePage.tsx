import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

/** An opaque page whose content avoids the system bars. */
export function SafePage({ style, ...props }: ViewProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const pageStyle = {
    flex: 1,
    backgroundColor: theme.page,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return <View {...props} style={[pageStyle, style]} />;
}
