import { readCount } from '../../../domain/typed.js';
import { formatCount } from '../../locales/format.js';
import TypedField from './TypedField.js';

const CountField = (props) => (
  <TypedField read={readCount} format={formatCount} inputMode="numeric" {...props} />
);

export default CountField;
