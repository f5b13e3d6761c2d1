import { createContext } from 'react';

/** The distances from a screen's content to the window's left and right edges. */
export const ScreenMarginsContext = createContext({ left: 0, right: 0 });
