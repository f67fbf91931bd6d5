import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { ImageOrigin } from './types';

/** The system photo picker runs outside the app, so only the camera needs a permission. */
export async function pickAssets(
  origin: ImageOrigin,
  maxCount: number,
): Promise<ImagePickerAsset[] | 'denied'> {
  if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } =
    origin === 'camera'
      ? await launchCameraAsync({ exif: true })
      : await launchImageLibraryAsync({
          exif: true,
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        });
  return assets ?? [];
}
