import { getPictureSource, hasPhoto } from '../content/pictures';
import { getPictureId, isMediaRef } from '../domain/mediaRefs';
import { createResource, html } from './html';

const PHOTO_RADIUS_RATIO = 0.14;

function getPictureResource({ pictureId, imageRef, imageStyle }) {
  if (isMediaRef(imageRef)) {
    return { resource: { mediaRef: imageRef }, isPhoto: true };
  }
  const id = pictureId ?? getPictureId(imageRef);
  const assetModule = getPictureSource(id, imageStyle);
  return {
    resource: assetModule && { assetModule },
    isPhoto: imageStyle === 'photo' && hasPhoto(id),
  };
}

/**
 * Returns a square of `size` px that shows `pictureId` or a record's `imageRef`.
 * An unknown picture leaves the square empty.
 */
export function renderPicture({ size, ...picture }) {
  const { resource, isPhoto } = getPictureResource(picture);
  const frame = `display:block;flex:none;width:${size}px;height:${size}px`;
  if (!resource) return html`<span style="${frame}"></span>`;
  const fit = isPhoto
    ? `object-fit:cover;border-radius:${size * PHOTO_RADIUS_RATIO}px`
    : 'object-fit:contain';
  return html`<img
    alt=""
    src="${createResource(resource)}"
    style="${frame};${fit}"
  />`;
}
