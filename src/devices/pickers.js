import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

const IMAGE_OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.7,
  // Makes iOS convert HEIC, which the server does not accept.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function convertImageResult({ assets }) {
  if (!assets) return null;
  const [{ uri, fileName, mimeType, fileSize }] = assets;
  return { uri, name: fileName, mimeType, size: fileSize };
}

/** Each function resolves to `{ uri, name, mimeType, size }`, or to null if the user cancels. */
export const pickers = {
  /** Rejects with the code `camera_denied` without the camera permission. */
  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) {
      throw Object.assign(new Error('The camera permission is denied'), { code: 'camera_denied' });
    }
    return convertImageResult(await launchCameraAsync(IMAGE_OPTIONS));
  },

  pickImage: async () => convertImageResult(await launchImageLibraryAsync(IMAGE_OPTIONS)),

  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    return assets?.[0] ?? null;
  },
};
