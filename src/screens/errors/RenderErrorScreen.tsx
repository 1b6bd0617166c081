import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { PrimaryButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/layout/EmptyState';
import { useTranslate } from '../../contexts/TranslationContext';
import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import { StatusIllustration } from './StatusIllustration';

/** Replaces the navigator, so it cannot use Screen, dialogs or toasts. */
export function RenderErrorScreen({ onReset }: { onReset(): void }): ReactNode {
  const t = useTranslate();
  const isNarrow = useNarrowLayout();
  return (
    <Page>
      <EmptyState
        illustration={!isNarrow && <StatusIllustration icon="music-rest-quarter" />}
        title={t('renderError.title')}
        message={t('renderError.message')}
      >
        <PrimaryButton label={t('renderError.reset')} onPress={onReset} />
      </EmptyState>
    </Page>
  );
}

const Page = styled(SafeAreaView)`
  flex: 1;
  background-color: ${({ theme }) => theme.page};
`;
