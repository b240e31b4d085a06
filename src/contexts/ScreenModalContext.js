import { createContext } from 'react';

const ScreenModalContext = createContext(null);

export default ScreenModalContext;
