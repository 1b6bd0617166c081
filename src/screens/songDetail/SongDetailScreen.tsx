import { type ReactNode, useEffect } from 'react';

import type { RouteProps } from '../../navigation/routes';
import { useTrackedSong } from '../../queries/useSong';
import { SongDetail } from './SongDetail';

/** Closes once the song has no copy left. */
export function SongDetailScreen({ navigation, route }: RouteProps<'SongDetail'>): ReactNode {
  const { identity, isDeleted } = useTrackedSong(route.params.songId);

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return identity !== '' && <SongDetail identity={identity} />;
}
