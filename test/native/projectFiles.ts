import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const APPLICATION_ID = 'com.setmark.app';
export const FONT_FAMILIES = ['Barlow-Regular', 'Barlow-Medium', 'Barlow-SemiBold'];

export function resolvePath(...segments: string[]) {
  return path.resolve(__dirname, '../..', ...segments);
}

export function readText(filePath: string) {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function listFilePaths(directory: string) {
  return readdirSync(resolvePath(directory), { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

/** Returns the attributes of each `tagName` element. Throws if the XML is malformed. */
export function readXmlElements(filePath: string, tagName: string) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const xml = parser.parseFromString(readText(filePath), 'text/xml');
  return Array.from(xml.getElementsByTagName(tagName), element =>
    Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value])),
  );
}

/** TrueType stores its names as UTF-16BE. */
export function hasFontName(fontPath: string, name: string) {
  return readFileSync(fontPath).includes(Buffer.from(name, 'utf16le').swap16());
}
