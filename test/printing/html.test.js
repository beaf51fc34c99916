import {
  createResource,
  html,
  serializeFragment,
} from '../../src/printing/html';

const serialize = fragment =>
  serializeFragment(fragment, async ({ mediaRef }) => `uri-of-${mediaRef}`);

it('escapes every character that can end text or an attribute', async () => {
  expect(await serialize(html`${`<a b="c" d='e'>&`}`)).toBe(
    '&lt;a b=&quot;c&quot; d=&#39;e&#39;&gt;&amp;',
  );
});

it('escapes the text of a nested fragment only once', async () => {
  const items = ['&', '<'].map(text => html`<b>${text}</b>`);
  expect(await serialize(html`${items}`)).toBe('<b>&amp;</b><b>&lt;</b>');
});

it('renders zero but not null, undefined or false', async () => {
  expect(await serialize(html`${[0, null, undefined, false]}`)).toBe('0');
});

it('replaces a resource with its URI', async () => {
  const resource = createResource({ mediaRef: 'media:1' });
  expect(await serialize(html`${resource}`)).toBe('uri-of-media:1');
});
