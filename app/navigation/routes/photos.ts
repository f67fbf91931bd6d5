import type { PhotoDetails } from '@aydede/core/photos';
import { AddPhotosScreen } from '@/screens/photos/AddPhotosScreen';
import { EditPhotoScreen } from '@/screens/photos/EditPhotoScreen';
import { PhotosScreen } from '@/screens/photos/PhotosScreen';
import { PhotoViewerScreen } from '@/screens/photos/PhotoViewerScreen';
import type { RouteTable } from '../routeTypes';

export type PhotosParamList = {
  Photos: undefined;
  AddPhotos: undefined;
  PhotoViewer: { photoId: string };
  EditPhoto: PhotoDetails & { photoId: string };
};

export const photosRoutes: RouteTable<PhotosParamList> = {
  Photos: { scope: 'baby', getComponent: () => PhotosScreen },
  AddPhotos: { scope: 'baby', getComponent: () => AddPhotosScreen },
  PhotoViewer: { scope: 'baby', getComponent: () => PhotoViewerScreen },
  EditPhoto: { scope: 'baby', getComponent: () => EditPhotoScreen },
};
