// The viewer and the editor share a file's password, so that the user types it once. It is held in memory
// only, until the file's viewer closes.
const inUse = new Map<string, string | undefined>();

export const rememberPassword = (path: string, password: string | undefined) =>
  void inUse.set(path, password);
export const forgetPassword = (path: string) => void inUse.delete(path);
export const passwordInUse = (path: string) => inUse.get(path);
