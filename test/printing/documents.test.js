import { createPictureVisual } from '../../src/content/visuals';
import {
  createDocumentRenderer,
  html,
  renderPicture,
  renderVisual,
} from '../../src/printing';

const PHOTO_URI = 'data:image/jpeg;base64,cGhvdG8=';

function createRenderer() {
  const print = { readAssetAsDataUri: jest.fn(async () => 'data:asset') };
  const media = {
    getDisplayUri: async (studentId, ref) =>
      studentId === 'owner' && ref === 'media:1' ? PHOTO_URI : null,
  };
  return { print, renderDocument: createDocumentRenderer({ print, media }) };
}

const createPage = body => ({ title: '제목', studentId: 'owner', body });
const renderBody = body => createRenderer().renderDocument(createPage(body));

it("embeds the photo of the page's student", async () => {
  const result = await renderBody(
    renderPicture({ imageRef: 'media:1', size: 40 }),
  );
  expect(result.html).toContain(`src="${PHOTO_URI}"`);
  expect(result.hasMissingPhoto).toBe(false);
});

it('reports a photo that is not on the device', async () => {
  const result = await renderBody(
    renderPicture({ imageRef: 'media:2', size: 40 }),
  );
  expect(result.hasMissingPhoto).toBe(true);
});

it('leaves the square of an unknown picture empty', async () => {
  const result = await renderBody(
    renderPicture({ imageRef: 'picture:unknown', size: 40 }),
  );
  expect(result.html).toMatch(/<main><span [^>]*><\/span><\/main>/);
});

it('refers to nothing but data URIs and its own elements', async () => {
  const shadow = createPictureVisual('apple', { tint: '#000000' });
  const result = await renderBody(
    renderVisual(shadow, { width: 40, height: 40 }),
  );
  const schemes = [
    ...result.html.matchAll(/(?:src="|href="|url\()(#|\w*)/g),
  ].map(match => match[1]);
  expect(new Set(schemes)).toEqual(new Set(['data', '#']));
});

it('embeds only the fonts that the page names', async () => {
  const result = await renderBody(html`본문`);
  expect(result.html.match(/@font-face/g)).toHaveLength(2);
});

it('reads an asset again after a failed read', async () => {
  const { print, renderDocument } = createRenderer();
  print.readAssetAsDataUri.mockRejectedValueOnce(new Error('Read failed'));
  const page = createPage(html`본문`);
  await expect(renderDocument(page)).rejects.toThrow('Read failed');
  await expect(renderDocument(page)).resolves.toMatchObject({
    fileName: '제목',
  });
});
