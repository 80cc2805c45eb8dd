const FILE_URL_PREFIX = 'file://';

export function toFileUrl(path: string): string {
  return FILE_URL_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.slice(FILE_URL_PREFIX.length));
}
