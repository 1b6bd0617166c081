import type { ColumnField } from '../fields';

interface ColumnNames {
  field: ColumnField;
  /** Comma-separated. These also match as a word within a longer header. */
  common: string;
  /** Comma-separated. These can mean something else, so they match only as the whole header. */
  ambiguous: string;
}

/**
 * Header names in English, German, Spanish, French and Portuguese. When a header contains words of
 * several fields, the earliest entry wins: "Song key" is a key, and "Band notes" are notes.
 */
export const COLUMN_NAMES: readonly ColumnNames[] = [
  {
    field: 'notes',
    common: `notes, comments, comment, remarks,
      Notizen, Notiz, Kommentar, Kommentare, Bemerkung, Bemerkungen, Anmerkung, Anmerkungen,
      notas, comentario, comentarios, observación, observaciones, anotaciones,
      commentaire, commentaires, remarque, remarques, observations,
      observação, observações, anotações`,
    ambiguous: `note, nota, obs, memo, info, infos, details, description, Beschreibung, descripción,
      descrição`,
  },
  {
    field: 'hint',
    common: `hint, hints, cue, cues, reminder, first line, first words, opening line,
      Hinweis, Hinweise, Tipp, Stichwort, Merkhilfe, Textanfang,
      recordatorio, primera línea,
      aide-mémoire, rappel, repère, astuce,
      dica, dicas, lembrete`,
    ambiguous: 'tip, prompt, pista, ayuda, indice, deixa',
  },
  {
    field: 'startChord',
    common: `start chord, starting chord, first chord, 1st chord, opening chord,
      Startakkord, Anfangsakkord, erster Akkord,
      acorde inicial, acorde de inicio, primer acorde,
      accord de départ, premier accord, accord initial,
      primeiro acorde`,
    ambiguous: 'chord, starts on, Akkord, acorde, accord',
  },
  {
    field: 'key',
    common: 'key, song key, key signature, Tonart, tono, tonalidad, tonalité, tonalidade',
    ambiguous: 'tom, ton, tone, tonality, clave, Originaltonart',
  },
  {
    field: 'bpm',
    common: 'BPM, tempo, tempo BPM, beats per minute, beats per min, beats/min, PPM',
    ambiguous: `speed, metronome, click, Geschwindigkeit, Metronom, velocidad, metrónomo, vitesse,
      andamento, velocidade, tiempo, Originaltempo`,
  },
  {
    field: 'artist',
    common: `artist, artists, song artist, original artist, band, performer,
      Interpret, Interpretin, Originalinterpret, Künstler, Kuenstler,
      artista, artistas, intérprete, banda,
      artiste, artistes`,
    ambiguous: `by, group, writer, writers, songwriter, written by, composer, composers, author,
      authors, originally by, made famous by, performed by, recorded by, cover of, Gruppe, Komponist, Autor, grupo,
      compositor, groupe, auteur, compositeur`,
  },
  {
    field: 'title',
    common: `title, titles, song, songs, song title, track title, track name, tune, tunes, hymn,
      Titel, Songtitel, Liedtitel, Lied, Lieder, Stück, Stueck, Musikstück,
      título, canción, canciones, título de la canción,
      titre, titres, chanson, chansons, morceau, morceaux, titre de la chanson, titre du morceau,
      música, músicas, canção, canções, título da música`,
    ambiguous: `name, track, piece, chart, work, Werk, nombre, tema, temas, pieza, obra, nom,
      chant, œuvre, oeuvre, nome, faixa, peça, hino`,
  },
  {
    field: 'setlist',
    common: `setlist, setlists, set, sets, setlist title, set title, playlist,
      Setliste, lista de canciones, bloque, bloco`,
    ambiguous: `set number, set no, list, gig, show, concert, event, venue, Set-Nr, Liste, Block, Auftritt, Konzert,
      Programm, lista, repertorio, tanda, concierto, répertoire, programme`,
  },
  {
    field: 'section',
    common: 'section, Abschnitt, sección, seção, secção',
    ambiguous: 'part, half, act, round, Teil, Runde, parte, pase, entrada, partie',
  },
  {
    field: 'lengthSeconds',
    common: `length, duration, song length, song duration, track length, track duration, song time,
      track time, Dauer, Länge, Spieldauer, Spielzeit, Songlänge, Laufzeit, duración, durée, duração`,
    ambiguous: `time, runtime, running time, play time, playing time, total time, timing, len, dur,
      mins, minutes, secs, seconds, milliseconds, mm:ss, min:sec, Zeit, Minuten, Sekunden, minutos,
      segundos, temps, longueur, secondes`,
  },
  {
    field: 'meter',
    common: `meter, metre, time signature, time sig, Takt, Taktart, compás, métrica, mesure,
      signature rythmique, métrique, compasso, fórmula de compasso`,
    ambiguous: `signature, sig, TS, beat, beats per bar, rhythm, Metrum, Rhythmus, ritmo, chiffrage,
      rythme, rythmique`,
  },
  {
    field: 'date',
    common: `date, gig date, show date, event date, concert date, performance date, service date,
      Datum, fecha, data`,
    ambiguous: 'day, when, Termin, día, jour',
  },
  {
    field: 'keyMode',
    common: 'major/minor, maj/min, key mode, Dur/Moll, Tongeschlecht',
    ambiguous: 'mode, scale, quality, Modus, modo, escala, gamme',
  },
];
