import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import type { Session } from '../../model/session';
import { useStackNavigation } from '../../navigation/routes';
import { Fill, OutlinedBox, Row } from '../../theme/layout';
import { BodyText, Caption } from '../../theme/typography';
import { Button } from '../controls/Button';

interface ResumeBannerProps {
  session: Session;
  setlistName: string;
}

export function ResumeBanner({ session, setlistName }: ResumeBannerProps): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();

  return (
    <Banner $color="accent">
      <Row>
        <Fill accessible>
          <BodyText $weight="medium" numberOfLines={1}>
            {setlistName}
          </BodyText>
          <Caption>
            {t('play.progress', {
              current: session.currentIndex + 1,
              total: session.songOrder.length,
            })}
          </Caption>
        </Fill>
        <Button
          variant="filled"
          icon="play"
          fontSize={20}
          label={t('common.resume')}
          onPress={() => navigation.navigate('Play', { sessionId: session.id })}
        />
      </Row>
    </Banner>
  );
}

const Banner = styled(OutlinedBox)`
  margin: 16px 16px 4px;
  padding: 10px 10px 10px 14px;
`;
