import { type PropsWithChildren, type ReactNode, useState } from 'react';
import styled from 'styled-components/native';

import { joinLabels } from '../../locales/formatters';
import { Fill } from '../../theme/layout';
import { Caption, RowTitle } from '../../theme/typography';
import { Icon } from './Icon';
import { TouchableRow } from './Touchable';

interface DisclosureProps extends PropsWithChildren {
  leading: ReactNode;
  title: string;
  detail?: string;
  isInitiallyExpanded?: boolean;
}

/** A row that expands in place to show `children`. */
export function Disclosure({
  leading,
  title,
  detail,
  isInitiallyExpanded = false,
  children,
}: DisclosureProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <Container>
      <Toggle
        aria-label={joinLabels(title, detail)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        {leading}
        <Fill>
          <RowTitle numberOfLines={3}>{title}</RowTitle>
        </Fill>
        {detail !== undefined && <Caption>{detail}</Caption>}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Toggle>
      {isExpanded && children}
    </Container>
  );
}

const Container = styled.View`
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.line};
`;

const Toggle = styled(TouchableRow)`
  border-bottom-width: 0;
`;
