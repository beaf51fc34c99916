/** Shows `text` in the page's one-line caption. An empty `text` hides the caption. */
export function setCaption(text) {
  document.getElementById('preview-caption').dataset.text = text;
}
