import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '../../styles/theme.js';

export const ICON_FONT = MaterialCommunityIcons.font;

const Icon = ({ name, size = 20, color = colors.text }) => (
  <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />
);

export default Icon;
