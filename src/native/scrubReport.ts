const REDACTED = '[redacted]';

const SECRET_KEY = '\\w*(?:authorization|cookie|password|photo|token)\\w*';
const COORDINATE_KEY = 'lat|lng|latitude|longitude|coords';
const SENSITIVE_KEY = `(?:${SECRET_KEY}|${COORDINATE_KEY})`;
const SENSITIVE_KEY_PATTERN = new RegExp(
  // `_parts` holds the fields of React Native's FormData.
  `^(?:${SENSITIVE_KEY}|_parts|query_string|http\\.query)$`,
  'i',
);

const TEXT_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // Query strings: a report search holds people's names.
  [/(\/[^\s?"]*)\?[^\s"]+/g, '$1'],
  // Bearer tokens and JWTs.
  [/Bearer\s+[\w.~+/=-]+|eyJ[\w-]+\.[\w-]+\.[\w-]*/g, REDACTED],
  // Photos, inline or by path.
  [/data:image\/[^\s"]+|(?:file:)?\/[^\s"]+\.jpe?g/gi, REDACTED],
  // The rest of a line after `key=` or JSON's `"key":`, since escaping hides where the value ends.
  [new RegExp(`\\b(${SENSITIVE_KEY}(?:=|\\\\*":)).*`, 'gi'), `$1${REDACTED}`],
  // Numbers with the precision of a coordinate.
  [/-?\b\d{1,3}\.\d{4,}\b/g, REDACTED],
];

function scrubText(text: string): string {
  return TEXT_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

function scrubProperty(key: string, value: unknown): unknown {
  if (SENSITIVE_KEY_PATTERN.test(key)) {
    return REDACTED;
  }
  return typeof value === 'string' ? scrubText(value) : value;
}

/** Copies the JSON-serializable `report` without its photos, tokens, passwords, coordinates and query strings. */
export function scrubReport<Report extends object>(report: Report): Report {
  return JSON.parse(JSON.stringify(report, scrubProperty)) as Report;
}
