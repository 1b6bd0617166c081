import { foldText } from '../../../model/text';
import { SEPARATOR_PATTERN } from './listStyle';
import { isMessageHeader } from './markup';
import { hasLetterOrDigit } from './trimming';

// English, Spanish, German, French and Portuguese, as `foldText` returns them.
export const WEEKDAY =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|lunes|martes|miercoles|jueves|viernes|sabado|' +
  'domingo|(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch|(?:lun|mar|mercre|jeu|vendre|same)di|' +
  'dimanche|segunda|terca|quarta|quinta|sexta)';
const DAY = `(?:${WEEKDAY}|tomorrow|tonight|manana|morgen|demain|ce soir|amanha)`;
const GREETING =
  '(?:hi|hey|hello|ok|thanks|cheers|morning|hola|buenas|gracias|hallo|moin|servus|danke|salut|bonjour|coucou|' +
  'merci|oi|ola|fala|e ai|bom dia|boa (?:tarde|noite)|valeu)';
const SIGN_OFF =
  '(?:thanks|thx|cheers|lg|vg|(?:viele |liebe )?grusse?|saludos|un abrazo|bisous|abracos?|valeu)';
const GROUP =
  '(?:all|guys|everyone|folks|team|band|lads|gang|(?:a )?tod[oa]s|chic[oa]s|gente|banda|' +
  'zusammen|leute|jungs|ihr|(?:a )?tous|tout le monde|les (?:gars|amis|filles)|pessoal|galera)';

/** No pattern matches a bare "Hello", "Hey Jude" or "Thank You", which are titles. */
const PROSE_PATTERN = new RegExp(
  [
    `^${GREETING},? ${GROUP}\\b`,
    `^(?:hi|ok|${SIGN_OFF})\\W{0,4}$`,
    '^(?:hello|hey|hola|hallo|salut|oi|ola|gracias|danke|merci|obrigad[oa]) ?[!,]{1,3}$',
    `^(?:see (?:you|ya|u)(?: all)?|nos vemos|hasta|bis|a|ate) (?:on |el |no )?(?:${DAY}|there|then|dann|la|(?:at|a las) \\d.*)\\W{0,4}$`,
    "^(?:here(?:['’]?s| is| are) (?:the|our|my)|hier (?:ist |kommt )?(?:die|unsere)|aqui (?:va|esta|vai)|voici|voila|segue) .{0,20}\\b(?:set|list|song|repert|orde?r)",
    '^(?:let me know (?:if|what)|any (?:thoughts|changes|questions)|thoughts\\?|p\\.?s\\.?[: ]|n\\.?b\\.?[: ])',
    '\\b(?:sound ?check|load[ -]in|call time|aufbau|treffpunkt|prueba de sonido|passagem de som|balances?)\\b\\D{0,20}\\d',
    '^(?:venue|where|when|date|doors|start|address|dress code|tags|ort|wann|datum|beginn|einlass|lugar|fecha|lieu|local|data|notes?) ?: ?\\S',
    '^(?:total|gesamt[a-z]*|summe|running time)(?: (?:set|run|running|play|playing|(?:run|play)?time|length|duration|songs|approx|is|de)){0,3}[:=~ -]{1,4}\\d',
    '^\\d{1,3} (?:songs|lieder|canciones|temas|morceaux|musicas)\\b',
    '^(?:what do you (?:think|reckon)|was meint ihr|que (?:os|les) parece|o que acham|ca vous va)\\W*$|\\b(?:about|around|etwa|unos|environ|uns) \\d+ min',
    '^<[^<>]+>$|^(?:image|video|audio|sticker) omitted$|^this message was deleted|^sent from my ',
  ].join('|'),
);

const SIGN_OFF_PATTERN = new RegExp(`^${SIGN_OFF}\\W{0,4}$`);

const MIN_SENTENCE_WORD_COUNT = 6;
const MAX_TITLE_WORD_COUNT = 11;

export function countWords(text: string): number {
  return text.split(/\s+/).length;
}

export function hasSentenceEnding(text: string): boolean {
  return /(?:\p{Ll}{2}\.|[!?,]|[:;]-?[)D])$/u.test(text);
}

export function isSignOff(text: string): boolean {
  return SIGN_OFF_PATTERN.test(foldText(text));
}

export function isEnumeration(text: string): boolean {
  const words = text.split(/\s+/);
  return words.filter(word => word.endsWith(',')).length >= words.length / 4;
}

export function isSentence(text: string): boolean {
  const words = text.replace(/\([^()]*\)/g, '').split(/\s+/);
  const hasPunctuation = hasSentenceEnding(text) || text.endsWith(':');
  return (
    words.length > (hasPunctuation ? MIN_SENTENCE_WORD_COUNT : MAX_TITLE_WORD_COUNT) &&
    words.filter(word => /^\p{Ll}/u.test(word)).length > words.length * 0.6 &&
    !isEnumeration(words.join(' '))
  );
}

/** True for the greetings, arrangements and sentences that surround a list in a message. */
export function isProse(text: string): boolean {
  return (
    !hasLetterOrDigit(text) ||
    isMessageHeader(text) ||
    PROSE_PATTERN.test(foldText(text).replace(/^[¡¿]/, '')) ||
    isSentence(text.split(SEPARATOR_PATTERN, 1)[0]!)
  );
}
