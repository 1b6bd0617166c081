import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';

import { Column } from '../../theme/layout';
import { FieldLabel } from '../../theme/typography';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column>
      <FieldLabel role="heading">{title}</FieldLabel>
      {children}
    </Column>
  );
}

/** A section title above full-width rows. */
export const ListSectionTitle = styled(FieldLabel).attrs({ role: 'heading' })`
  padding: 20px 16px 4px;
`;
