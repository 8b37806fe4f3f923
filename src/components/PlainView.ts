// For the views that a screen has dozens of. `View` is this, inside a component that translates `aria-` props.
export { unstable_NativeView as PlainView } from 'react-native';
