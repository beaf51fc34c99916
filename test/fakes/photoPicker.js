const PICKED_PHOTO = {
  status: 'picked',
  uri: 'file:///cache/photo.jpg',
  mimeType: 'image/jpeg',
  width: 1600,
  height: 1200,
};

/** Set `result` to choose what the next `pickPhoto` resolves to. */
export function createFakePhotoPicker({ result = PICKED_PHOTO } = {}) {
  const photoPicker = {
    result,
    requestedSources: [],
    hasTemporaryFiles: false,

    async pickPhoto({ source }) {
      photoPicker.requestedSources.push(source);
      photoPicker.hasTemporaryFiles = photoPicker.result.status === 'picked';
      return photoPicker.result;
    },
    async deleteTemporaryFiles() {
      photoPicker.hasTemporaryFiles = false;
    },
  };
  return photoPicker;
}
