import type { ReactNode } from 'react';

export function PasteListScreen(): ReactNode {
  return null;
}
