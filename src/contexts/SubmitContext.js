import { createContext } from 'react';

/** What Enter does in a form's fields. */
const SubmitContext = createContext(null);

export default SubmitContext;
