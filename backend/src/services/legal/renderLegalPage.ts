import escapeHtml from 'escape-html';

export type LegalDocument = {
  title: string;
  sections: {heading: string; text: string}[];
};

export function renderLegalPage({title, sections}: LegalDocument): string {
  const sectionsHtml = sections
    .map(
      ({heading, text}) =>
        `<h2>${escapeHtml(heading)}</h2>\n<p>${escapeHtml(text)}</p>`,
    )
    .join('\n');
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(title)} · Moonwake</title>
<style>
  body {max-width: 40rem; margin: 0 auto; padding: 2rem 1.25rem; font: 1rem/1.5 system-ui, sans-serif}
  h1 {font-weight: 800; letter-spacing: -0.03em; line-height: 1.2}
  h2 {margin: 1.75rem 0 0; font-size: 1.0625rem}
  p {margin-top: 0.25rem}
</style>
<h1>Moonwake ${escapeHtml(title)}</h1>
${sectionsHtml}
</html>`;
}
