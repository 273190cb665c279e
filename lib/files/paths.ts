export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);
export const folderOf = (path: string) => path.slice(0, Math.max(0, path.lastIndexOf('/')));

/** In lower case, without the dot. Empty if the name has none. */
export function extensionOf(name: string): string {
  const dot = name.lastIndexOf('.');
  return dot < 0 ? '' : name.slice(dot + 1).toLowerCase();
}

export function stemOf(name: string): string {
  const dot = name.lastIndexOf('.');
  return dot < 0 ? name : name.slice(0, dot);
}

export const isInside = (path: string, folder: string) =>
  path.startsWith(folder) && path[folder.length] === '/';

export const isAtOrInside = (path: string, folder: string) => path === folder || isInside(path, folder);

export const toFileUri = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;
export const fromFileUri = (uri: string) => decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
