import { createContext } from 'react';

/** Whether the enclosing screen is focused. It is true outside a navigator, where `useIsFocused` would throw. */
export const ScreenFocusContext = createContext(true);
