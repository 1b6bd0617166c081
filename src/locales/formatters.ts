const EMPTY_VALUE = '—';

export interface Formatters {
  formatAverage(average: number | null): string;
  formatInteger(value: number): string;
  formatPercent(fraction: number): string;
  formatDate(timestamp: string | number): string;
  formatDateTime(timestamp: string | number): string;
}

function createFormatters(language: string): Formatters {
  const dateOptions = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const timeOptions = { hour: 'numeric', minute: '2-digit' } as const;
  const oneDecimal = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
  const averageFormat = new Intl.NumberFormat(language, oneDecimal);
  const integerFormat = new Intl.NumberFormat(language);
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });
  const dateFormat = new Intl.DateTimeFormat(language, dateOptions);
  const dateTimeFormat = new Intl.DateTimeFormat(language, { ...dateOptions, ...timeOptions });

  return {
    // Hermes uses the platform's formatter, which rounds 3.25 to even. Math.round makes it 3.3.
    formatAverage: average =>
      average === null ? EMPTY_VALUE : averageFormat.format(Math.round(average * 10) / 10),
    formatInteger: value => integerFormat.format(value),
    formatPercent: fraction => percentFormat.format(fraction),
    formatDate: timestamp => dateFormat.format(new Date(timestamp)),
    formatDateTime: timestamp => dateTimeFormat.format(new Date(timestamp)),
  };
}

// Constructing Intl objects is slow on Hermes.
const formattersByLanguage: Record<string, Formatters> = {};

export function getFormatters(language: string): Formatters {
  formattersByLanguage[language] ??= createFormatters(language);
  return formattersByLanguage[language];
}

type OptionalText = string | false | null | undefined;

/** Joins the non-empty `parts` of an accessible name. */
export function joinLabels(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Joins the non-empty `parts` of a visible line. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}
