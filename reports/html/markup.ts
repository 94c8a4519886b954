/** HTML source. Only `buildMarkup` and `trustMarkup` create it, so any plain string is text. */
export interface Markup {
  readonly source: string;
}

/** `false` and `null` render nothing. */
export type Content = Markup | string | number | false | null | Content[];

function serializeContent(content: Content): string {
  if (content === false || content === null) return '';
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (typeof content === 'object') return content.source;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that encodes each interpolated string for an element or a quoted attribute. */
export function buildMarkup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return {
    source: literals.reduce(
      (source, literal, index) => source + serializeContent(values[index - 1] ?? null) + literal,
    ),
  };
}

/** Marks `source` as HTML. It must hold no user input. */
export function trustMarkup(source: string): Markup {
  return { source };
}

/** Joins `parts`, each isolated so that a right-to-left one does not reorder its neighbours. */
export function joinIsolated(parts: string[], separator: string): Content {
  return parts.map((part, index) => [index > 0 && separator, buildMarkup`<bdi>${part}</bdi>`]);
}
