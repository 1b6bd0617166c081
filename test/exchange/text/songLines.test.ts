import { readList, summarizeSong } from './readList';

/** Reads `line` between bare titles, so that no convention of the list explains it. */
function readLine(line) {
  const { songs } = readList(`Low Tide\nMoth Waltz\n${line}\nKite Season`);
  return songs.slice(2, -1).map(summarizeSong).join('; ');
}

const WHOLE_TITLES = `1979|9 to 5|Plan B|Break the Ice|99 Luftballons|7 Years|1-2-3|5:15|Summer of '69
2-4-6-8 Motorway|25 or 6 to 4|867-5309/Jenny|10,000 Reasons|Mambo No. 5|Song 2|Psalm 121|John 3:16
Stand by Me|Stand by Your Man|Down by the River|Here I Am|Do-Re-Mi|Do, Re, Mi|Ob-La-Di, Ob-La-Da
Y.M.C.A.|L-O-V-E|Canon in D|Blues in G|Walking in LA|Confía en mi|Farol de lata|Encore une fois
Hey Jude|Hello|Thank You|Hello, Goodbye|See You Again|Here Comes the Sun|Help!|What's Going On?
(I Can't Get No) Satisfaction|'Round Midnight|Rock 'n' Roll Star|F**k You|#9 Dream|Love Me Do
Set Fire to the Rain|Pause Café|Friday I'm in Love|Sunday Morning|September|4th of July|As|Oye como va
Signed, Sealed, Delivered, I'm Yours|I still haven't found what I'm looking for|Take the "A" Train
Blue Road (acoustic)|Blue Road - Part 2|Sgt. Pepper / With a Little Help|Катюша|上を向いて歩こう`;

test.each(WHOLE_TITLES.split(/[|\n]/))('keeps the title %s whole', title => {
  expect(readLine(title)).toBe(title);
});

const MARKED_LINES = `1. Blue Road|1) Blue Road|1.Blue Road|(1) Blue Road|[1] Blue Road|1.- Blue Road
1º Blue Road|01 - Blue Road|01 Blue Road|#1: Blue Road|1️⃣ Blue Road|1️⃣2️⃣Blue Road|🔟 Blue Road|③ Blue Road
- Blue Road|-Blue Road|• Blue Road|– Blue Road|* Blue Road|•\tBlue Road|1.\tBlue Road|> > Blue Road
- [ ] Blue Road|- [x] Blue Road|☐ Blue Road|✅ Blue Road|🎸 Blue Road 🔥🔥|1. 🎤 Blue Road|- 1. Blue Road
- **Blue Road**|**1. Blue Road**|1. _Blue Road_|- [[Blue Road]]|- [Blue Road](songs/blue-road.md)
"Blue Road"|“Blue Road”|„Blue Road“|«\u00A0Blue Road\u00A0»|'Blue Road'|1.\u2060 \u2060Blue\u00A0Road
[16/01/27, 19:42:11] Ana: Blue Road|[7:42\u202FPM, 1/16/2027] Ana María: Blue Road
16.01.27, 19:42 - Jörg: Blue Road|\u200E[16/01 19:42] +55 11 5555-0100: Blue Road`;

test.each(MARKED_LINES.split(/[|\n]/))('removes the marks of %s', line => {
  expect(readLine(line)).toBe('Blue Road');
});

test.each([
  [' - Fen', 'Fen'],
  [' – Fen', 'Fen'],
  ['—Fen', 'Fen'],
  ['- Fen', 'Fen'],
  [' by Copper Lane', 'Copper Lane'],
  [' (Fen cover)', 'Fen'],
  [' - Earth, Wind & Fire', 'Earth, Wind & Fire'],
  [' - REM', 'REM'],
  [' - AC/DC', 'AC/DC'],
  [' - Blink-182', 'Blink-182'],
  [' - Sum 41', 'Sum 41'],
  [' - Cardi B', 'Cardi B'],
  [' (G) - Fen', 'Fen|key G'],
  [' | Fen | Em | 96', 'Fen|key Em|bpm 96'],
  [' in G', 'key G'],
  [' in the key of Bb', 'key Bb'],
  [', key of B flat', 'key B flat'],
  [' [Am]', 'key Am'],
  [' F#m', 'key F#m'],
  [' (B♭)', 'key B♭'],
  [': G', 'key G'],
  [' ........ G', 'key G'],
  ['      G     96', 'key G|bpm 96'],
  [' (G/120)', 'key G|bpm 120'],
  [' (G → A)', 'key G → A'],
  [' - G -> A', 'key G -> A'],
  [' -> G', 'key G'],
  [' (Key: F sharp minor)', 'key F#m'],
  [' in D-Dur', 'key D-Dur'],
  [' fis-Moll', 'key fis-Moll'],
  [' (Tonart: H)', 'key H'],
  [' en Sol mayor', 'key Sol mayor'],
  [' (Lam)', 'key Lam'],
  [' en ré mineur', 'key ré mineur'],
  [' - Tom: Lá', 'key Lá'],
  [' (tom G)', 'key G'],
  [' @120', 'bpm 120'],
  [' 120 BPM', 'bpm 120'],
  [' ♩=120', 'bpm 120'],
  [' (Key: G, Tempo: 120)', 'key G|bpm 120'],
  [' G 120bpm', 'key G|bpm 120'],
  [' 96.5 bpm', 'notes 96.5 bpm'],
  [' (6/8)', 'meter 6/8'],
  [" - 3'40", 'lengthSeconds 220'],
  [' [4 min]', 'lengthSeconds 240'],
  [' capo 2', 'notes capo 2'],
  [' in G capo 2', 'key G|notes capo 2'],
  [' (Am, Kapo 3. Bund)', 'key Am|notes Kapo 3. Bund'],
  [' (D, watch the ending)', 'key D|notes watch the ending'],
  [' - G - Ana sings', 'key G|notes Ana sings'],
  [' - Fen - D - like the record', 'Fen|key D|notes like the record'],
  [' https://example.com/v', 'notes https://example.com/v'],
  [' >', 'notes Segue'],
  [' (G) → Paper Ferry (D)', 'key G|notes Segue; Paper Ferry|key D'],
])('reads "Blue Road%s"', (suffix, expected) => {
  expect(readLine(`Blue Road${suffix}`)).toBe(`Blue Road|${expected}`);
});

test.each([
  ['"Love - Hate" by Fen', 'Love - Hate|Fen'],
  ['«Farol de lata» de Fen', 'Farol de lata|Fen'],
  ['"Blue Road" in G', 'Blue Road|key G'],
  ['[Am] Blue Road', 'Blue Road|key Am'],
  ['G - Blue Road', 'Blue Road|key G'],
  ['Plan B, G', 'Plan B|key G'],
  ['Route 66 - A - 140', 'Route 66|key A|bpm 140'],
  ['1979 - Fen', '1979|Fen'],
  ['22 - Fen', '22|Fen'],
  ['Break (Em)', 'Break|key Em'],
])('reads "%s"', (line, expected) => {
  expect(readLine(line)).toBe(expected);
});
