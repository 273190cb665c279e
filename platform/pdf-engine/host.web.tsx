/** In the browser the engine adds its own frame to the document. */
export const PdfEngineHost = () => null;
