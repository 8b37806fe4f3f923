import { COLORS, FAMILIES } from '../../src/constants/colors';

/** The files that the style sheet names, from the same package as the app's. */
export const FONTS: Readonly<Record<string, string>> = {
  'plain.ttf': '@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf',
  'heavy.ttf': '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
};

const { green, orange, coral, blue } = FAMILIES;

export const STYLE = `
@font-face { font-family: Nunito; font-weight: 600; src: url(fonts/plain.ttf); }
@font-face { font-family: Nunito; font-weight: 800; src: url(fonts/heavy.ttf); }
* { box-sizing: border-box; }
body { max-width: 1120px; margin: 0 auto; padding: 24px; background: ${COLORS.ground}; color: ${COLORS.ink};
  font: 600 16px/1.45 Nunito, sans-serif; overflow-wrap: anywhere; }
h1, h2, button, strong { font-weight: 800; }
h1 { font-size: 26px; } h2 { font-size: 20px; }
h1, h2, p, ul, figure { margin: 0; padding: 0; }
a { color: inherit; }
:focus-visible { outline: 3px solid ${blue.deep}; outline-offset: 2px; }
main, form, figure, ul, .card { display: grid; gap: 16px; align-content: start; }
figure, ul { gap: 8px; list-style: none; }
header, .row { display: flex; gap: 16px; align-items: center; }
header { flex-wrap: wrap; }
header div, .row div { flex: 1 1 200px; }
.thumb { width: 112px; height: 72px; object-fit: contain; }
.quiet { color: ${COLORS.quietInk}; font-size: 14px; }
.pair { display: grid; gap: 16px; grid-template-columns: repeat(auto-fit, minmax(min(100%, 320px), 1fr)); }
.card { padding: 24px; border-radius: 24px; background: ${COLORS.card}; box-shadow: 0 4px 0 ${COLORS.lip}; }
figure img, video { width: 100%; max-height: 60vh; object-fit: contain; border-radius: 16px; background: ${COLORS.ground}; }
audio { width: 100%; }
.fine, .check, .barred { padding: 8px 16px; border-radius: 16px; }
.fine { background: ${green.tint}; } .check { background: ${orange.tint}; } .barred { background: ${coral.tint}; }
.tick { display: flex; gap: 12px; align-items: center; min-height: 48px; cursor: pointer; }
.tick input { flex: none; width: 24px; height: 24px; accent-color: ${green.deep}; }
.field { display: grid; gap: 4px; }
.field input, button, .button { min-height: 52px; padding: 0 16px; border-radius: 20px; color: inherit; font: inherit; }
.field input { width: 100%; border: 2px solid ${COLORS.lip}; }
button, .button { display: grid; place-items: center; border: 0; font-size: 18px; font-weight: 800; cursor: pointer;
  text-decoration: none; background: ${COLORS.ground}; box-shadow: 0 4px 0 ${COLORS.lip}; }
.button { background: ${blue.tint}; box-shadow: 0 4px 0 ${blue.base}; }
/* A click in the first second may be the rest of a double click on the page before. */
.decided { animation: ignore-clicks 1s; }
@keyframes ignore-clicks { from, to { pointer-events: none; } }
button[value=approved] { background: ${green.base}; box-shadow: 0 4px 0 ${green.deep}; }
button[value=rejected] { background: ${coral.tint}; box-shadow: 0 4px 0 ${coral.base}; }
button:active, .button:active { transform: translateY(4px); box-shadow: none; }
button:disabled { background: ${COLORS.ground}; color: ${COLORS.quietInk}; box-shadow: none; cursor: not-allowed; }
`;
