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
    ambiguous: 'tom, ton, tone, tonality, clave',
  },
  {
    field: 'bpm',
    common: 'BPM, tempo, tempo BPM, beats per minute, beats per min, beats/min, PPM',
    ambiguous: `speed, metronome, click, Geschwindigkeit, Metronom, velocidad, metrónomo, vitesse,
      andamento, velocidade`,
  },
  {
    field: 'artist',
    common: `artist, artists, song artist, band, performer,
      Interpret, Interpretin, Künstler, Kuenstler,
      artista, artistas, intérprete, banda,
      artiste, artistes`,
    ambiguous: `by, group, writer, writers, songwriter, written by, composer, composers, author,
      authors, singer, Gruppe, Komponist, Autor, Sänger, grupo, compositor, cantante, groupe,
      auteur, compositeur, chanteur, cantor`,
  },
  {
    field: 'title',
    common: `title, titles, song, songs, song title, track title, track name, tune, tunes,
      Titel, Songtitel, Liedtitel, Lied, Lieder, Stück, Stueck, Musikstück,
      título, canción, canciones, título de la canción,
      titre, titres, chanson, chansons, morceau, morceaux, titre de la chanson, titre du morceau,
      música, músicas, canção, canções, título da música`,
    ambiguous: `name, track, piece, hymn, chart, work, Werk, nombre, tema, temas, pieza, obra, nom,
      chant, nome, faixa, peça, hino`,
  },
  {
    field: 'setlist',
    common: `setlist, setlists, set, sets, setlist title, set title, playlist,
      Setliste, lista de canciones, bloque, bloco`,
    ambiguous: `set number, set no, list, gig, show, concert, Set-Nr, Liste, Block, Auftritt, Konzert,
      Programm, lista, repertorio, tanda, concierto, répertoire, programme`,
  },
];

/** Ignored in a longer header: "ArtistName" and "Nombre del artista" both name the artist. */
export const FILLER_WORDS = 'name, nombre, nom, nome, of, des, der, de, del, du, do, da, la, l, s';

/** A longer header with one of these is about something else, as "Song ID" and "tempo_min" are. */
export const EXCLUDING_WORDS = `id, ids, uuid, uri, url, link, isrc, code, file, number, num, no, nr,
  n, index, order, position, count, total, length, duration, time, min, mins, minutes, sec, secs,
  seconds, ms, year, date, album, genre, genres, style, type, rating, status, sort, change, lyrics,
  Nummer, Anzahl, Dauer, Länge, Zeit, Minuten, Sekunden, Jahr, Datum,
  número, código, orden, duración, minutos, seg, segundos, año, fecha, género, tipo, letra,
  ordre, durée, secondes, année, lien, paroles,
  ordem, duração, data`;
