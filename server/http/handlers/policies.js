// The pages that the stores ask for. They need no script, and no built web app.

import { POSTING_RULES } from '@local-bus-timetable/rules';
import { readFile } from 'node:fs/promises';

const POLICY_FILE = new URL('../../../PRIVACY_POLICY.md', import.meta.url);

const CONTACT_WORDS = {
  en: {
    title: 'Contact',
    missing: 'Whoever runs this server has given no contact. Use the feedback form under About.',
  },
  hi: {
    title: 'संपर्क',
    missing: 'यह सर्वर चलाने वाले ने कोई संपर्क नहीं दिया है। ऐप में सुझाव वाला फ़ॉर्म भरें।',
  },
};

const STYLE = `
  :root { color-scheme: light dark; }
  body { max-width: 42rem; margin: 0 auto; padding: 1rem; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: break-word; }
  li { margin-bottom: 0.5rem; }
  table { border-collapse: collapse; width: 100%; table-layout: fixed; }
  th, td { border-top: 1px solid gray; padding: 0.4rem; text-align: left; vertical-align: top; }`;

const escapeHtml = (text) => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const page = async ({ language, title, markdown, contact }) => {
  // Few visits are to these pages, so the server starts without the library.
  const { marked } = await import('marked');
  const words = CONTACT_WORDS[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Local Bus Timetable</title>
<style>${STYLE}</style>
<main>
${marked.parse(markdown)}
<h2>${words.title}</h2>
<p>${escapeHtml(contact ?? words.missing)}</p>
</main>
</html>`;
};

export default async (app, { contact }) => {
  const serve = (path, contentOf) =>
    app.get(path, { schema: { hide: true } }, async ({ query }, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .send(await page({ ...(await contentOf(query)), contact }))
    );

  serve('/privacy', async () => ({
    language: 'en',
    title: 'Privacy policy',
    markdown: await readFile(POLICY_FILE, 'utf8'),
  }));

  serve('/posting-rules', ({ lang }) => {
    const language = Object.keys(POSTING_RULES).find((each) => each === lang) ?? 'en';
    const { title, rules } = POSTING_RULES[language];
    const markdown = [`# ${title}`, ...rules.map((rule) => `1. ${rule}`)].join('\n');
    return { language, title, markdown };
  });
};
