const BACKED_OUT = 'OPERATION_CANCELED';
/** From the two document pickers and the intent launcher. */
const ALREADY_OPEN = ['ASYNC_OP_IN_PROGRESS', 'ERR_PICKING_IN_PROGRESS', 'E_ACTIVITY_ALREADY_STARTED'];

const codeOf = (error: unknown) => String((error as { code?: string } | null)?.code);

/** A double tap asks for a screen of the system's while it is already opening, which the libraries reject. */
export const isAlreadyOpen = (error: unknown) => ALREADY_OPEN.includes(codeOf(error));

/** The user's answer on a screen of the system's, or null if this call gets none. */
export const answerOf = <T>(screen: Promise<T>): Promise<T | null> =>
  screen.catch((error: unknown) => {
    if (codeOf(error) === BACKED_OUT || isAlreadyOpen(error)) return null;
    throw error;
  });
