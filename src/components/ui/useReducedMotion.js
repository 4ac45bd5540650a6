// Follows the system's Reduce Motion setting, which PaperProvider reports as an animation scale of 0.
import { useAppTheme } from '../../theme';

export const useReducedMotion = () => useAppTheme().animation.scale === 0;
