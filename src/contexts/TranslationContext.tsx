import type { TFunction } from 'i18next';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { type Formatters, getFormatters } from '../locales/formatters';

const TranslationContext = createContext<{ t: TFunction; language: string } | null>(null);

/** Shares one `useTranslation` result, because each caller of that hook copies the i18n instance. */
export function TranslationProvider({ children }: PropsWithChildren): ReactNode {
  const { t, i18n } = useTranslation();
  return <TranslationContext value={{ t, language: i18n.language }}>{children}</TranslationContext>;
}

/** Returns `t` for the default namespace. */
export function useTranslate(): TFunction {
  return useRequiredContext(TranslationContext).t;
}

export function useFormatters(): Formatters {
  return getFormatters(useRequiredContext(TranslationContext).language);
}
