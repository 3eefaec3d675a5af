/** Text for comparing and searching: lower case, without accents or stray spaces. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/\s+/g, ' ')
    .trim();

export const searchWords = (search: string): string[] => fold(search).split(' ').filter(Boolean);

export function matchesSearch(text: string, search: string): boolean {
  const folded = fold(text);
  return searchWords(search).every((word) => folded.includes(word));
}

// At four bytes a character this stays under the 255 bytes that file systems allow.
const MAX_NAME_CHARACTERS = 60;

/** A name that every file system takes, made from a user's text. Android reads it as a URI, which bars [ ] and ^. */
export function safeFileName(text: string, extension: string): string {
  const cleaned = text.replace(/[\u0000-\u001f\u007f\u202a-\u202e<>:"/\\|?*%#[\]^]/g, ' ').replace(/\s+/g, ' ');
  const stem = Array.from(cleaned.replace(/^[. ]+/, ''))
    .slice(0, MAX_NAME_CHARACTERS)
    .join('')
    .replace(/[. ]+$/, '');
  return `${stem || '_'}.${extension}`;
}
