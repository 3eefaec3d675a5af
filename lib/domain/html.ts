import escape from 'validator/lib/escape';

/** Markup that is safe to embed. Only the `html` tag makes it. */
export type Html = { readonly markup: string };

type Piece = Html | string | number | null | false | undefined | Piece[];

function render(piece: Piece): string {
  if (piece === null || piece === undefined || piece === false) return '';
  if (Array.isArray(piece)) return piece.map(render).join('');
  return typeof piece === 'object' ? piece.markup : escape(String(piece));
}

/** A template tag that escapes every value, so users' text stays text. */
export const html = (parts: TemplateStringsArray, ...pieces: Piece[]): Html => ({
  markup: parts.map((part, index) => part + render(pieces[index])).join(''),
});
