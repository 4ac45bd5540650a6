// Whether the system's Reduce Motion setting is on.
import { useAppTheme } from '../../theme';

export const useReducedMotion = () => useAppTheme().isMotionReduced;
