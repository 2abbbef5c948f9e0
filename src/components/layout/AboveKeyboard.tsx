import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, View, type ViewProps } from 'react-native';

function onKeyboardChange(notify: () => void): () => void {
  const listeners = [Keyboard.addListener('keyboardDidShow', notify), Keyboard.addListener('keyboardDidHide', notify)];
  return () => listeners.forEach((listener) => listener.remove());
}

/**
 * An edge-to-edge window is not resized for the keyboard, and Android sends no event when focus moves to a new screen or
 * sheet with the keyboard still up. KeyboardAvoidingView waits for an event, so this reads where the keyboard is.
 */
function AboveAndroidKeyboard({ style, ...rest }: ViewProps): ReactElement {
  const keyboardTop = useSyncExternalStore(onKeyboardChange, () => Keyboard.metrics()?.screenY ?? Infinity);
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom: Math.max(0, height - keyboardTop) }]}
      {...rest}
    />
  );
}

/** Keeps its content clear of the keyboard. It must start at the top of the window. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  if (Platform.OS === 'android') return <AboveAndroidKeyboard {...props} />;
  // A browser resizes the page itself.
  return Platform.OS === 'ios' ? <KeyboardAvoidingView behavior="padding" {...props} /> : <View {...props} />;
}
