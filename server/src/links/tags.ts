import escapeHtml from 'escape-html';

/** What a chat app shows for a link. Paths start at the server's root. */
export interface Preview {
  path: string;
  title: string;
  description: string;
  /** With a size, it is shown across the card, and otherwise as a thumbnail. */
  image?: { path: string; width?: number; height?: number };
  /** Search engines are asked to leave out every other page. */
  listed?: boolean;
}

const metaTags = (attribute: string, tags: Record<string, string | number | undefined>): string[] =>
  Object.entries(tags).flatMap(([name, content]) =>
    content === undefined ? [] : `<meta ${attribute}="${name}" content="${escapeHtml(String(content))}" />`,
  );

export function withPreview(
  page: string,
  { path, title, description, image, listed }: Preview,
  origin: string,
): string {
  const tags = [
    `<title>${escapeHtml(title)} · Reelbout</title>`,
    ...metaTags('property', {
      'og:site_name': 'Reelbout',
      'og:type': 'website',
      'og:url': origin + path,
      'og:title': title,
      'og:description': description,
      'og:image': image && origin + image.path,
      'og:image:width': image?.width,
      'og:image:height': image?.height,
    }),
    ...metaTags('name', {
      description,
      'twitter:card': image?.width ? 'summary_large_image' : 'summary',
      robots: listed ? undefined : 'noindex',
    }),
  ];
  // A function, since in a replacement string a name's `$&` would be a pattern.
  return page.replace(/<title>.*?<\/title>/s, () => tags.join('\n    '));
}
