import { serializeFragment } from './html';
import { renderPage } from './page';

const EMPTY_IMAGE_URI =
  'data:image/svg+xml,%3Csvg%20xmlns=%22http://www.w3.org/2000/svg%22/%3E';

/**
 * Returns `renderDocument(page)`, which resolves `{html, fileName, hasMissingPhoto}` with every
 * font and picture embedded. `page.studentId` owns the page's personal photos.
 * Bundled assets are cached for the life of the renderer; personal photos never are.
 */
export function createDocumentRenderer({ print, media }) {
  const assetUris = new Map();

  function loadAsset(assetModule) {
    if (!assetUris.has(assetModule)) {
      const uri = print.readAssetAsDataUri(assetModule);
      assetUris.set(assetModule, uri);
      uri.catch(() => assetUris.delete(assetModule));
    }
    return assetUris.get(assetModule);
  }

  return async function renderDocument(page) {
    let hasMissingPhoto = false;

    async function loadResource({ assetModule, mediaRef }) {
      if (!mediaRef) return loadAsset(assetModule);
      const uri = await media.getDisplayUri(page.studentId, mediaRef);
      hasMissingPhoto ||= !uri;
      return uri ?? EMPTY_IMAGE_URI;
    }

    const html = await serializeFragment(renderPage(page), loadResource);
    return { html, fileName: page.fileName ?? page.title, hasMissingPhoto };
  };
}
