const DATE = '\\d{1,4}[./-]\\d{1,2}(?:[./-]\\d{2,4}|\\.)?';
const TIME = '\\d{1,2}[:h]\\d\\d(?::\\d\\d)?(?: ?[ap]\\.? ?m\\.?)?';
const TIMESTAMP = `(?:${DATE},? (?:à |às )?${TIME}|${TIME}(?:,? ${DATE})?)`;

/** WhatsApp's "[16/01, 19:42] Ana: " and "16/01/27, 19:42 - Ana: ". */
const MESSAGE_PREFIX_PATTERN = new RegExp(
  `^(?:\\[${TIMESTAMP}\\]|${DATE},? (?:à |às )?${TIME} [-–]) [^:]{1,40}:(?: |$)`,
  'i',
);

/** The line that Telegram, Discord and Slack put above a copied message. */
const MESSAGE_HEADER_PATTERN = new RegExp(
  `^.{1,40}(?:,? \\[(?:${TIMESTAMP}|[^\\]]{6,20} ${TIME})\\]:?|` +
    ` [—-] (?:${DATE},?|[\\p{L}’']+ (?:at|um|à|às|a las)) ${TIME}(?: Uhr)?|` +
    ' \\d{1,2}:\\d\\d ?[ap]m)$',
  'iu',
);

const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const URL_PATTERN = /https?:\/\/[^\s<>()"]+/g;
const BARE_URL_PATTERN = /[(<]https?:\/\/[^\s<>()]+[)>]|https?:\/\/[^\s<>()]+/g;
const LINK_PATTERN = /!?\[([^[\]]*)\]\((?=[^()./#]*[./#])[^()]*\)|\[\[([^[\]]+)\]\]/g;
const TAG_PATTERN =
  /<\/?(?:[abipu]|br|em|strong|span|div|img|[ou]l|li|h\d|details|summary)(?: [^<>]*|\/)?>|<[^<>]{0,30}(?:edited|editó|bearbeitet|modifié|editada)[^<>]{0,20}>/gi;
const EMPHASIS_PATTERN =
  /(?<![\p{L}\d*_~`\\])[*_~`]{1,4}([^\s*_~`][^*_~`]*)[*_~`]{1,4}(?![\p{L}\d])/gu;
const ESCAPE_PATTERN = /\\([#*_.()[\]|!&-]|$)/g;

/** Replaces no-break and other special spaces, and removes invisible formatting characters. */
export function normalizeSpaces(line: string): string {
  return line.replace(INVISIBLE_PATTERN, '').replace(/[^\S \t]/g, ' ');
}

export function stripMessagePrefix(line: string): string {
  return line.replace(MESSAGE_PREFIX_PATTERN, '');
}

export function isMessageHeader(text: string): boolean {
  return /\d:\d\d/.test(text) && MESSAGE_HEADER_PATTERN.test(text);
}

export function listUrls(text: string): string[] {
  return text.match(URL_PATTERN) ?? [];
}

/** Removes the inline marks of Markdown, HTML and chat apps, and URLs. */
export function stripMarkup(text: string): string {
  return text
    .replace(/^<li>/, '- ')
    .replace(TAG_PATTERN, ' ')
    .replace(LINK_PATTERN, '$1$2')
    .replace(BARE_URL_PATTERN, '')
    .replace(EMPHASIS_PATTERN, '$1')
    .replace(ESCAPE_PATTERN, '$1')
    .replaceAll('&amp;', '&')
    .trim();
}
