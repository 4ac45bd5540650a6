// sRGB colour arithmetic on #RRGGBB strings, with contrast as defined by WCAG 2.
export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

const MIX_STEP_COUNT = 20;

const parseChannels = color => [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));

const formatChannels = channels =>
  `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();

const calculateLuminance = color => {
  const [red, green, blue] = parseChannels(color).map(channel => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

export const isHexColor = text => /^#[0-9a-f]{6}$/i.test(text);

/** Returns the contrast ratio, from 1 to 21. The order of the arguments does not matter. */
export const calculateContrastRatio = (foreground, background) => {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

/** Blends per channel; `weight` is the share of `foreground`, from 0 to 1. */
export const mixColors = (foreground, background, weight) => {
  const backgroundChannels = parseChannels(background);
  return formatChannels(
    parseChannels(foreground).map((channel, index) =>
      Math.round(channel * weight + backgroundChannels[index] * (1 - weight)),
    ),
  );
};

/** Returns white or black, whichever contrasts more with `fill`. The result reaches 4.5:1. */
export const pickTextColor = fill =>
  calculateContrastRatio(WHITE, fill) >= calculateContrastRatio(BLACK, fill) ? WHITE : BLACK;

/** Mixes `mixColor` into `color` in 5% steps until it reaches `minimumRatio` on `background`. */
export const raiseContrast = (color, { mixColor, background, minimumRatio }) => {
  for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
    const candidate = mixColors(mixColor, color, step / MIX_STEP_COUNT);
    if (calculateContrastRatio(candidate, background) >= minimumRatio) {
      return candidate;
    }
  }
  return mixColor;
};
