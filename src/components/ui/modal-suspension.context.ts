import { createContext } from 'react';

/** True while a non-modal layer, such as a call, must show above the modals of this subtree. */
export const ModalSuspensionContext = createContext(false);
