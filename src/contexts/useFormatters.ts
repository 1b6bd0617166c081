import { useTranslation } from 'react-i18next';

import { type Formatters, getFormatters } from '../locales/formatters';

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n.language);
}
