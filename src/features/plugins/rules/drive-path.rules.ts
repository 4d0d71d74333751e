/** Returns the directory above `path`. The root is the empty string. */
export function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}
