/** The style that each moving view last gave to Reanimated. */
export const motionStyles = new Map();

export function driveCss(view: object) {
  return {
    update: (style: object) => motionStyles.set(view, style),
    stop: () => motionStyles.delete(view),
  };
}
