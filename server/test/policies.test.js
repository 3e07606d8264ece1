import { POSTING_RULES } from '@local-bus-timetable/rules';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { startApi } from './support/api.js';

test('the privacy policy and the rules for posting are pages, with the contact as text', async (t) => {
  const { app } = await startApi(t, { contact: 'Asha <asha@example.org>' });
  const privacy = await app.inject('/privacy');
  assert.match(privacy.headers['content-type'], /^text\/html/);
  assert.match(privacy.body, /<h1>Privacy policy<\/h1>.*<table>/s);

  const rules = await app.inject('/posting-rules?lang=hi');
  assert.ok(rules.body.includes(`<li>${POSTING_RULES.hi.rules[0]}</li>`));
  for (const { body } of [privacy, rules]) {
    assert.ok(body.includes('Asha &#60;asha@example.org&#62;'));
  }
});

test('without a contact the pages say so, and an unknown language gets English', async (t) => {
  const { app } = await startApi(t);
  const { body } = await app.inject('/posting-rules?lang=constructor');
  assert.match(body, /<html lang="en">.*has given no contact/s);
});

test('the rules for posting name buttons by the words that the app has on them', () => {
  for (const [language, { rules }] of Object.entries(POSTING_RULES)) {
    const words = (name) =>
      JSON.parse(
        readFileSync(
          new URL(`../../app/src/data/locales/${language}/${name}.json`, import.meta.url)
        )
      );
    assert.deepEqual(
      [...rules.join().matchAll(/"(.+?)"/g)].map(([, name]) => name),
      [words('detail').report, words('report').reasons.other, words('about').title]
    );
  }
});
