import type { ReactNode } from 'react';

export function SongDetailScreen(): ReactNode {
  return null;
}
