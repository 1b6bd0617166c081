import { useTranslation } from 'react-i18next';

import { getFormatters, type Formatters } from '../locales/formatters';

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n.language);
}
