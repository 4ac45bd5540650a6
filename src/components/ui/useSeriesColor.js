// Resolves a chart series' colour: a status tone's dot, a theme colour's name or a literal colour.
import { useAppTheme } from '../../theme';

export const useSeriesColor = () => {
  const { colors, tones } = useAppTheme();
  return color => tones[color]?.dot ?? colors[color] ?? color;
};
