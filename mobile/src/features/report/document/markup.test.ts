import { html } from './markup';

describe('html', () => {
  it('escapes text', () => {
    expect(html`<p>${`<b title="a">&'`}</p>`.source).toBe(
      '<p>&#60;b title=&#34;a&#34;&#62;&#38;&#39;</p>',
    );
  });

  it('embeds markup and lists without escaping them again', () => {
    expect(html`<p>${['<', 0].map((text) => html`<i>${text}</i>`)}</p>`.source).toBe(
      '<p><i>&#60;</i><i>0</i></p>',
    );
  });

  it('omits null and false', () => {
    expect(html`<p>${null}${false}</p>`.source).toBe('<p></p>');
  });
});
