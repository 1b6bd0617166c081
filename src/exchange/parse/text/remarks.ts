// Short lines that are no titles, in the five languages, as `foldText` returns them.
import { foldText } from '../../../model/text';

const REMINDER =
  "(?:(?:please |pls )?bring|don['’]?t forget|remember|traed?|traigan|no olvid\\w+|n['’]oubli\\w+ pas|" +
  'apporte[rz]|pense[rz]? (?:a|aux?)|levar|levem|tragam?|nao esquec\\w+)';
const GEAR =
  '(?:cables?|leads|(?:spare )?strings|capos?|(?:music|mic) stands?|mics?|amps?|pa|batteries|charts|' +
  'in-?ears|monitors?|cuerdas|cejilla|atril(?:es)?|amplis?|cordes|pupitres?|micros?|cabos|cordas|' +
  'kabel|(?:ersatz)?saiten|notenstander|mikros?|verstarker)';
const APPOINTMENT =
  "(?:arriv\\w+|meet(?! me| you)|be there|(?:we )?start|we['’]?re on|on stage|doors(?: open)?|curfew|rehearsal|" +
  'probe|beginn|einlass|abfahrt|treffen|ensayo|llegada|empezamos|repet\\w*|rdv|debut|ensaio|chegada)';
const CLOCK_TIME =
  '(?:(?:at|by|um|ab|a las|as?) \\d{1,2}(?:[:.h]\\d\\d)?|\\d{1,2}(?:[:.]\\d\\d)? ?(?:[ap]m|uhr|h\\d{0,2})|[12]\\d:\\d\\d)';
const LABEL =
  '(?:parking|fee|pay|contact|phone|location|arrival|curfew|dress|food|backline|pa|line-?up|wi-?fi|' +
  'subject|from|to|cc|sent|parken|gage|kontakt|adresse|kleidung|betreff|aparcamiento|cachet?|' +
  'contac?to|direccion|vestuario|asunto|tenue|objet|estacionamento|endereco|assunto)';

/** No pattern matches "Bring Me to Life", "Remember the Time" or "3AM", which are titles. */
const REMARK_LINE_PATTERN = new RegExp(
  [
    `^${REMINDER} .{0,30}\\b${GEAR}(?: please)?\\W*$`,
    `\\b${GEAR} (?:mitbringen|nicht vergessen)\\W*$`,
    `^${APPOINTMENT}:?(?: \\w+){0,2} ${CLOCK_TIME}(?: sharp| please)?\\W*$`,
    `^${LABEL} ?: ?\\S`,
    '^(?:(?:looks|sounds) (?:good|great|fine)(?: to me)?|(?:works|fine) (?:for|by|with) me|ok(?:ay)?,? (?:cool|great|thanks)|passt(?: fur mich)?|me parece bien|ca me va|por mim ok)\\W*$',
    '^(?:tb[acd]|etc|(?:page|seite|pagina) \\d+(?: ?(?:of|von|de|sur|/) ?\\d+)?)\\W*$',
    '^[\\w.+-]+@[\\w-]+\\.[\\w.]+$',
  ].join('|'),
);

/** "Maybe" and "Love Song" are titles. */
const GROUP_LABEL_PATTERN =
  /^(?:(?:new|slow|fast|other|spare|acoustic) (?:songs|tunes|ones)|(?:songs )?to learn|maybes|requests|covers|originals|ballads|neue (?:songs|lieder|stucke)|balladen|(?:canciones|temas) nuev[ao]s|(?:por|para) aprender|baladas|nouveaux morceaux|a apprendre|musicas novas)$/;

/** True for a reminder, an appointment, a labelled detail of the gig, or a reply. */
export function isRemarkLine(text: string): boolean {
  return REMARK_LINE_PATTERN.test(foldText(text).replace(/^[¡¿]/, ''));
}

/** True for "New songs" and "To learn", which name the songs below them. */
export function isGroupLabel(text: string): boolean {
  return GROUP_LABEL_PATTERN.test(foldText(text));
}
