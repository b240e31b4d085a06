import { extensionOf } from '../../../domain/uploads.js';

const ICONS = {
  png: 'file-image-outline',
  jpg: 'file-image-outline',
  docx: 'file-word-outline',
  xlsx: 'file-excel-outline',
};

export const fileIcon = (mimeType) => ICONS[extensionOf(mimeType)] ?? 'file-document-outline';
