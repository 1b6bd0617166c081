import type { TFunction } from 'i18next';

type Translate = (key: string, values?: Record<string, unknown>) => string;

/**
 * Caches the results of `t`, which is slow without a JIT. Messages that interpolate text are not
 * cached, so that the cache does not grow with the library.
 */
export function memoizeTranslate(t: TFunction): TFunction {
  const translate = t as unknown as Translate;
  const messages = new Map<string, string>();

  const translateWithCache: Translate = (key, values) => {
    if (values && Object.values(values).some(value => typeof value !== 'number')) {
      return translate(key, values);
    }
    const cacheKey = values ? key + JSON.stringify(values) : key;
    if (!messages.has(cacheKey)) {
      messages.set(cacheKey, translate(key, values));
    }
    return messages.get(cacheKey)!;
  };
  return translateWithCache as unknown as TFunction;
}
