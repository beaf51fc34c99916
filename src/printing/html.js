const ESCAPED_CHARACTERS = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function toParts(value) {
  if (value === null || value === undefined || value === false) return [];
  if (Array.isArray(value)) return value.flatMap(toParts);
  if (value.parts) return value.parts;
  return [
    String(value).replace(
      /[&<>"']/g,
      character => ESCAPED_CHARACTERS[character],
    ),
  ];
}

/**
 * Template tag that returns a fragment. Interpolated strings and numbers are escaped,
 * fragments and arrays nest, and null, undefined and false render nothing.
 */
export function html(literals, ...values) {
  return {
    parts: literals.flatMap((literal, index) => [
      literal,
      ...toParts(values[index]),
    ]),
  };
}

/** The same tag, for style sheets. Never interpolate typed text into one. */
export const css = html;

/** Returns a fragment that stands for the data URI of `{assetModule}` or `{mediaRef}`. */
export function createResource(resource) {
  return { parts: [resource] };
}

/** Returns the markup of `fragment`. `loadResource` resolves a resource to its data URI. */
export async function serializeFragment(fragment, loadResource) {
  const strings = await Promise.all(
    fragment.parts.map(part =>
      typeof part === 'string' ? part : loadResource(part),
    ),
  );
  return strings.join('');
}
