// The React Navigation options of a route.

// A form slides up, but is not a native modal: on iOS every screen opened from a modal becomes a
// page sheet, which hides toasts and misplaces the keyboard's offset.
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

export const getScreenOptions = ({ isForm }, isMotionReduced) => ({
  // PageLayout draws the header.
  headerShown: false,
  ...(isForm && FORM_OPTIONS),
  ...(isMotionReduced && { animation: 'fade' }),
});
