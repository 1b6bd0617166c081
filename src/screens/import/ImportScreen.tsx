import { type ReactNode, useState } from 'react';

import type { Spreadsheet } from '../../exchange/table';
import { FileChooser } from './FileChooser';
import { ImportPreview } from './ImportPreview';

export function ImportScreen(): ReactNode {
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null);
  return spreadsheet ? (
    <ImportPreview spreadsheet={spreadsheet} onDiscard={() => setSpreadsheet(null)} />
  ) : (
    <FileChooser onRead={setSpreadsheet} />
  );
}
