import { TextDecoder } from 'node:util';

// The preset installs Expo's decoder, which has only UTF-8. fontkit creates others when it is imported.
Object.assign(globalThis, { TextDecoder });
