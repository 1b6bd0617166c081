import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { useScrollIntoView } from '../../components/forms/useScrollIntoView';
import { FontScaleLimit } from '../../components/layout/FontScaleLimit';
import { GroupedListButton } from '../../components/layout/GroupedList';
import { LIMIT_VALUES } from '../../exchange/limits';
import { MAX_BPM, MIN_BPM } from '../../model/song';
import { Column, Fill, Row } from '../../theme/layout';
import { CORNER_RADIUS } from '../../theme/metrics';
import { BodyText } from '../../theme/typography';
import { PARAGRAPH_ICONS } from './paragraphIcons';
import type { Topic } from './topics';

const MAX_ILLUSTRATION_FONT_SCALE = 1.2;
/** Beyond this, a long word needs the width of the paragraph's icon. */
const MAX_ICON_FONT_SCALE = 1.3;
const TEXT_VALUES = { ...LIMIT_VALUES, minBpm: MIN_BPM, maxBpm: MAX_BPM };

/** A row that expands in place. */
export function HelpTopic({ name, icon, Illustration }: Topic): ReactNode {
  const { t } = useTranslation('help');
  const theme = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const containerRef = useScrollIntoView(isExpanded);

  return (
    <View ref={containerRef} collapsable={false}>
      <GroupedListButton
        icon={icon}
        label={t(`${name}.title`)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap={12} style={[styles.body, { backgroundColor: theme.page }]}>
          <FontScaleLimit maxFontScale={MAX_ILLUSTRATION_FONT_SCALE}>
            <Illustration />
          </FontScaleLimit>
          {t(`${name}.body`, TEXT_VALUES)
            .split('\n')
            .map((paragraph, index) => (
              <Row key={paragraph} gap={12} style={styles.paragraph}>
                {theme.fontScale <= MAX_ICON_FONT_SCALE && (
                  <Icon name={PARAGRAPH_ICONS[name][index]!} color="muted" />
                )}
                <Fill>
                  <BodyText size={18}>{paragraph}</BodyText>
                </Fill>
              </Row>
            ))}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { margin: 2, marginTop: 0, padding: 12, borderRadius: CORNER_RADIUS },
  paragraph: { alignItems: 'flex-start' },
});
