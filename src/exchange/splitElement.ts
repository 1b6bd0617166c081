export interface SplitXml {
  /** Ends with the element's start tag. */
  before: string;
  content: string;
  /** Starts with the element's end tag. */
  after: string;
}

/**
 * Splits `xml` around the content of its first `name` element, which may have a namespace prefix.
 * Returns null when there is none, or when it is self-closing.
 */
export function splitElement(xml: string, name: string): SplitXml | null {
  // `includes` is many times faster than a pattern that finds nothing.
  const startTag = xml.includes(name) && new RegExp(`<((?:\\w+:)?${name})\\b[^<>]*>`).exec(xml);
  if (!startTag) {
    return null;
  }
  const start = startTag.index + startTag[0].length;
  const end = xml.lastIndexOf(`</${startTag[1]}>`);
  return end < start
    ? null
    : { before: xml.slice(0, start), content: xml.slice(start, end), after: xml.slice(end) };
}
