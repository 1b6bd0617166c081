import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { joinLabels } from '../../locales/formatters';
import { Column } from '../../theme/layout';
import { PANEL_RADIUS } from '../../theme/metrics';
import { BodyText, Caption, MAX_HEADING_FONT_SCALE } from '../../theme/typography';
import { Icon, type IconName } from '../controls/Icon';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Section } from './Section';

/** A titled panel with a line between its children. */
export function GroupedList({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const theme = useTheme();
  return (
    <Section title={title}>
      <View style={[styles.panel, { backgroundColor: theme.surface }]}>
        {Children.map(children, (child, index) => (
          <View style={index > 0 && [styles.separator, { borderColor: theme.page }]}>{child}</View>
        ))}
      </View>
    </Section>
  );
}

export function GroupedListItem({ children }: PropsWithChildren): ReactNode {
  return <Column style={styles.item}>{children}</Column>;
}

/** Has the label's limit on the font scale, so that it never outgrows the label. */
export function ItemCaption({ children }: PropsWithChildren): ReactNode {
  return <Caption maxFontScale={MAX_HEADING_FONT_SCALE}>{children}</Caption>;
}

export interface ItemLabelProps {
  label: string;
  description?: string;
}

/** Fills the remaining width of a row. */
export function ItemLabel({ label, description }: ItemLabelProps): ReactNode {
  return (
    <View style={styles.label}>
      <BodyText weight="medium" maxFontScale={MAX_HEADING_FONT_SCALE}>
        {label}
      </BodyText>
      {description !== undefined && <ItemCaption>{description}</ItemCaption>}
    </View>
  );
}

interface GroupedListButtonProps extends ItemLabelProps, Omit<TouchableProps, 'children'> {
  icon?: IconName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function GroupedListButton({
  icon,
  label,
  description,
  trailing,
  ...props
}: GroupedListButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={joinLabels(label, description)}
      {...props}
      style={[styles.item, styles.row]}
    >
      {icon && <Icon name={icon} color="accent" />}
      <ItemLabel label={label} description={description} />
      {trailing ?? <Icon name="chevron-right" color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: PANEL_RADIUS },
  separator: { borderTopWidth: 2 },
  item: { minHeight: 56, paddingVertical: 12, paddingHorizontal: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flexGrow: 1, flexShrink: 1 },
});
