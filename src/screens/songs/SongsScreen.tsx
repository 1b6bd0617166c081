import type { ReactNode } from 'react';

export function SongsScreen(): ReactNode {
  return null;
}
