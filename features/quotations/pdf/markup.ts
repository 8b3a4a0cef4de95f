/** HTML that is safe to embed. */
export interface Markup {
  source: string;
}

type Content = Markup | string | false | undefined | Content[];

function renderContent(content: Content): string {
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.source;
  return (content || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: literals.map((literal, index) => literal + renderContent(contents[index])).join('') };
}

/** One block for each line of text. `bdi` keeps a right-to-left name from reordering its neighbors. */
export function renderTextLines(...texts: (string | null)[]): Markup[] {
  return texts.flatMap((text) => (text ? text.split('\n') : [])).map((line) => html`<div><bdi>${line}</bdi></div>`);
}
