const inUse = new Map<string, string>();

/**
 * Lets the editor open the file that the viewer is showing without asking again. The password stays in
 * memory only, until the function that this returns is called.
 */
export function sharePassword(path: string, password: string): () => void {
  inUse.set(path, password);
  return () => void inUse.delete(path);
}

export const passwordInUse = (path: string) => inUse.get(path);
