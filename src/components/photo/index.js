// Taking, showing and zooming photos.
export { PhotoField } from './PhotoField';
export { PhotoRow } from './PhotoRow';
export { PhotoSources } from './PhotoSources';
export { PhotoThumbnail } from './PhotoThumbnail';
export { PhotoViewer } from './PhotoViewer';
