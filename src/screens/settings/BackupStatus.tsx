import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { ItemLabel } from '../../components/layout/GroupedList';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { Row } from '../../theme/layout';
import { CORNER_RADIUS } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';

export function BackupStatus({ lastBackupAt }: { lastBackupAt: string | null }): ReactNode {
  const t = useTranslate();
  const { formatDateTime } = useFormatters();

  if (lastBackupAt === null) {
    return (
      <Row gap={12}>
        <IconTile $fill="hintTint">
          <Icon name="shield-alert-outline" size={28} color="hint" />
        </IconTile>
        <ItemLabel label={t('backup.noneYet')} />
      </Row>
    );
  }
  return (
    <Row gap={12} accessible>
      <IconTile $fill="accentTint">
        <Icon name="shield-check-outline" size={28} color="accent" />
      </IconTile>
      <ItemLabel label={t('backup.lastMade')} description={formatDateTime(lastBackupAt)} />
    </Row>
  );
}

const IconTile = styled.View<{ $fill: ColorToken }>`
  padding: 10px;
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme, $fill }) => theme[$fill]};
`;
