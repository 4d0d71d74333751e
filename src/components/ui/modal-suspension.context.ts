import { createContext } from 'react';

/** True while something that is no modal, such as a call, must show above the modals of this subtree. */
export const ModalSuspensionContext = createContext(false);
