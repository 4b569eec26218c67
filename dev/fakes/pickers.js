function pickFile(accept) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, size: file.size });
    });
    input.click();
  });
}

/** Opens the browser's file chooser, for the camera too. */
export const fakePickers = {
  takePhoto: () => pickFile('image/*'),
  pickImage: () => pickFile('image/*'),
  pickDocument: (mimeTypes) => pickFile(mimeTypes.join(',')),
};
