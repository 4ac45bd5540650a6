// Taking, showing and zooming photos.
export { PhotoField } from './PhotoField';
export { PhotoSources } from './PhotoSources';
export { PhotoThumbnail } from './PhotoThumbnail';
export { PhotoViewer } from './PhotoViewer';
