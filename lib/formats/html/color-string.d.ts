declare module 'color-string' {
  const colorString: {
    get: { rgb(color: string): [red: number, green: number, blue: number, opacity: number] | null };
  };
  export default colorString;
}
