import type { ViewProps } from 'react-native';
import { createContext } from 'react';

/** The `onLayout` handler of the selected option in a row that scrolls. Undefined outside such a row. */
export const SelectedLayoutContext = createContext<ViewProps['onLayout']>(undefined);
