export { AttachButtons } from './AttachButtons';
export { AttachmentImage } from './AttachmentImage';
export { ImageGrid } from './ImageGrid';
export { ImageViewer } from './ImageViewer';
export { CameraDeniedNotice, useImagePicker } from './useImagePicker';
