import { getPictureSource, hasPhoto } from '../content/pictures';
import {
  getLayerFrame,
  getShapePath,
  getTextBaseline,
  getUncroppedFrame,
  VISUAL_HEIGHT,
} from '../content/visuals';
import { FONTS } from '../theme/typography';
import { createResource, html } from './html';

function getTintFilterId(tint) {
  return `tint-${tint.replace(/\W/g, '')}`;
}

function renderTintFilter(tint) {
  return html`<filter
    id="${getTintFilterId(tint)}"
    color-interpolation-filters="sRGB"
  >
    <feFlood flood-color="${tint}" />
    <feComposite in2="SourceAlpha" operator="in" />
  </filter>`;
}

/** The nested svg element clips the picture to `layer.crop`. */
function renderPictureLayer(layer, imageStyle) {
  const frame = getLayerFrame(layer);
  const picture = getUncroppedFrame(layer);
  const assetModule = getPictureSource(layer.pictureId, imageStyle);
  const isWholePhoto =
    imageStyle === 'photo' && hasPhoto(layer.pictureId) && !layer.crop;
  return html`<svg
    x="${frame.left}"
    y="${frame.top}"
    width="${frame.width}"
    height="${frame.height}"
  >
    <image
      x="${picture.left}"
      y="${picture.top}"
      width="${picture.width}"
      height="${picture.height}"
      filter="${layer.tint ? `url(#${getTintFilterId(layer.tint)})` : 'none'}"
      style="${isWholePhoto && 'clip-path:inset(0 round 10%)'}"
      href="${createResource({ assetModule })}"
    />
  </svg>`;
}

function renderTextLayer(layer) {
  return html`<text
    x="${layer.x}"
    y="${getTextBaseline(layer)}"
    fill="${layer.fill}"
    font-family="${FONTS.child}"
    font-size="${layer.height}"
    text-anchor="middle"
    >${layer.text}</text
  >`;
}

function renderShapeLayer(layer) {
  const { strokeWidth } = layer;
  const dashes = layer.isDashed
    ? `${strokeWidth * 3} ${strokeWidth * 2}`
    : 'none';
  return html`<path
    d="${getShapePath(layer)}"
    fill="${layer.fill}"
    stroke="${layer.stroke ?? 'none'}"
    stroke-width="${strokeWidth}"
    stroke-dasharray="${dashes}"
    stroke-linejoin="round"
  />`;
}

const LAYER_RENDERERS = {
  picture: renderPictureLayer,
  shape: renderShapeLayer,
  text: renderTextLayer,
};

function renderLayer(layer, imageStyle) {
  const rotation = `rotate(${layer.rotation ?? 0} ${layer.x} ${layer.y})`;
  const reflection = layer.isMirrored && `matrix(-1 0 0 1 ${layer.x * 2} 0)`;
  return html`<g transform="${rotation} ${reflection}"
    >${LAYER_RENDERERS[layer.type](layer, imageStyle)}</g
  >`;
}

/** Returns `visual` as inline SVG, centred in a box of `width` x `height` px. */
export function renderVisual(visual, { width, height, imageStyle }) {
  const tints = new Set(visual.layers.flatMap(layer => layer.tint ?? []));
  return html`<svg
    width="${width}"
    height="${height}"
    viewBox="0 0 ${VISUAL_HEIGHT * visual.aspectRatio} ${VISUAL_HEIGHT}"
    style="display:block;flex:none;overflow:visible"
  >
    ${[...tints].map(renderTintFilter)}
    ${visual.layers.map(layer => renderLayer(layer, imageStyle))}
  </svg>`;
}
