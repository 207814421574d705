import { html } from './html';

it('escapes text in content and attributes', () => {
  const text = `<b title="a" lang='b'>&`;
  const escaped = '&#60;b title=&#34;a&#34; lang=&#39;b&#39;&#62;&#38;';

  expect(html`<i title="${text}">${text}</i>`.markup).toBe(`<i title="${escaped}">${escaped}</i>`);
});

it('embeds nested markup without escaping it twice', () => {
  expect(html`<p>${['R&D', 'Q&A'].map((name) => html`<i>${name}</i>`)}</p>`.markup).toBe(
    '<p><i>R&#38;D</i><i>Q&#38;A</i></p>',
  );
});

it('omits absent values and keeps zero', () => {
  expect(html`${false}${null}${undefined}${0}`.markup).toBe('0');
});
