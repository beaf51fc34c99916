/** Object URLs, which stand for the temporary files that a native library writes. */
export function createTemporaryFiles() {
  const uris = [];
  return {
    addFile(blob) {
      const uri = URL.createObjectURL(blob);
      uris.push(uri);
      return uri;
    },
    async deleteFiles() {
      uris.splice(0).forEach(uri => URL.revokeObjectURL(uri));
    },
  };
}
